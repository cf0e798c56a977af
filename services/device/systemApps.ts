import { Linking } from 'react-native';
import { logError } from './logError';

export interface SystemApps {
  openSettings(): void;
  openDialer(phoneNumber: string): void;
}

export const systemApps: SystemApps = {
  openSettings() {
    Linking.openSettings().catch(logError);
  },
  openDialer(phoneNumber) {
    Linking.openURL(`tel:${phoneNumber.replace(/\D/g, '')}`).catch(logError);
  },
};
