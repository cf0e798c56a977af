import type { AiScenario } from '@/server/dev/fakeModel/scenarios';

export const DATABASE_MODES = ['working', 'stalled', 'failing'] as const;
export const PERMISSION_MODES = ['allowed', 'denied'] as const;
export const SAMPLE_LABELS = ['bleach', 'mild', 'unreadable'] as const;

/** The dev menu writes these, and the fakes read them. */
export interface DevControls {
  aiScenario: AiScenario;
  camera: (typeof PERMISSION_MODES)[number];
  notifications: (typeof PERMISSION_MODES)[number];
  /** The text that the fake recognizer returns for any photo. */
  label: (typeof SAMPLE_LABELS)[number];
  database: (typeof DATABASE_MODES)[number];
  /** What the app asked of other apps, which a browser cannot open. */
  systemCalls: string[];
  sharedTexts: string[];
  /** One line for each notification that the fake notifier holds. */
  scheduledReminders: string[];
}

export function createDevControls(): DevControls {
  return {
    aiScenario: 'valid',
    camera: 'allowed',
    database: 'working',
    notifications: 'allowed',
    label: 'bleach',
    systemCalls: [],
    sharedTexts: [],
    scheduledReminders: [],
  };
}
