import TextRecognition from '@react-native-ml-kit/text-recognition';
import { logError } from './logError';

export interface TextRecognizer {
  /** Reads the photo at a file:// URI on the device. Returns '' when it finds no text or fails. */
  recognizeText(photoUri: string): Promise<string>;
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(photoUri) {
    // `recognize` throws synchronously when the native module is not linked.
    try {
      return (await TextRecognition.recognize(photoUri)).text;
    } catch (error) {
      logError(error);
      return '';
    }
  },
};
