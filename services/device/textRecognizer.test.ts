import TextRecognition from '@react-native-ml-kit/text-recognition';
import { textRecognizer } from './textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('./logError');

const photoUri = 'file:///cache/label.jpg';

describe('textRecognizer', () => {
  it('returns the recognized text', async () => {
    TextRecognition.recognize.mockResolvedValue({ text: 'Water,\ncitric acid', blocks: [] });

    expect(await textRecognizer.recognizeText(photoUri)).toBe('Water,\ncitric acid');
  });

  it('keeps the file:// scheme, which iOS requires', async () => {
    await textRecognizer.recognizeText(photoUri);

    expect(TextRecognition.recognize).toHaveBeenCalledWith('file:///cache/label.jpg');
  });

  it('returns no text when recognition rejects', async () => {
    TextRecognition.recognize.mockRejectedValue(new Error('Text recognition failed'));

    expect(await textRecognizer.recognizeText(photoUri)).toBe('');
  });

  it('returns no text when the unlinked module throws synchronously', async () => {
    TextRecognition.recognize.mockImplementation(() => {
      throw new Error('The package is not linked');
    });

    expect(await textRecognizer.recognizeText(photoUri)).toBe('');
  });
});
