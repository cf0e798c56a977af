import type { TextRecognizer } from '@/services/device/textRecognizer';
import type { DevControls } from '@/dev/devControls';

const textByLabel: Record<DevControls['label'], string> = {
  bleach:
    'Ingredients: Water, Sodium hypochlorite 4.5%, Sodium laureth sulfate, Perfume.\nDo not use together with other products.',
  mild: 'Ingredients: Water, Decyl glucoside, Glycerin, Sodium chloride.',
  unreadable: '',
};

/** Ignores the photo, and returns the label that `controls.label` selects. */
export function createFakeTextRecognizer(controls: DevControls): TextRecognizer {
  return { recognizeText: async () => textByLabel[controls.label] };
}
