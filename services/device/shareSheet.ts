import { Share } from 'react-native';
import { logError } from './logError';

export interface ShareSheet {
  /** Has no result: Android reports none, and on iOS the promise may never settle. */
  shareText(message: string): void;
}

export const shareSheet: ShareSheet = {
  shareText(message) {
    Share.share({ message }).catch(logError);
  },
};
