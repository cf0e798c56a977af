import { Linking } from 'react-native';
import { logError } from './logError';

export interface SystemApps {
  openSettings(): void;
}

export const systemApps: SystemApps = {
  openSettings() {
    Linking.openSettings().catch(logError);
  },
};
