import type { AiScenario } from '@/server/dev/fakeModel/scenarios';

export const DATABASE_MODES = ['working', 'stalled', 'failing'] as const;
export const PERMISSION_MODES = ['allowed', 'denied'] as const;

/** The dev menu writes these, and the fakes read them. */
export interface DevControls {
  aiScenario: AiScenario;
  camera: (typeof PERMISSION_MODES)[number];
  database: (typeof DATABASE_MODES)[number];
  /** What the app asked of other apps, which a browser cannot open. */
  systemCalls: string[];
}

export function createDevControls(): DevControls {
  return { aiScenario: 'valid', camera: 'allowed', database: 'working', systemCalls: [] };
}
