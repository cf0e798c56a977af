import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { logError } from './logError';

export interface Haptics {
  playLightImpact(): void;
}

export const haptics: Haptics = {
  playLightImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(logError);
  },
};
