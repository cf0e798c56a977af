/** The app's dev menu sends its selected scenario in this header. Only the dev entry reads it. */
export const AI_SCENARIO_HEADER = 'X-Dev-Ai-Scenario';

export const AI_SCENARIOS = [
  'valid',
  'badShape',
  'noRoom',
  'timeout',
  'serverError',
  'alwaysSafe',
  'unsafeRecipe',
] as const;

export type AiScenario = (typeof AI_SCENARIOS)[number];

export function parseAiScenario(value: string | undefined): AiScenario {
  return AI_SCENARIOS.find((scenario) => scenario === value) ?? 'valid';
}
