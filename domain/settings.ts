import { z } from 'zod';
import { TIME_BUDGETS } from './scans/timeBudget';

/** What a photo is being taken for. */
const photoRequestSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('room') }),
  z.object({
    purpose: z.literal('label'),
    draft: z.object({ labelText: z.string(), productName: z.string() }).optional(),
  }),
  z.object({ purpose: z.literal('after'), scanId: z.string(), checklistId: z.string() }),
]);

/** Every field has a default, so that settings stored by an earlier release still parse. */
export const settingsSchema = z.object({
  remindersOn: z.boolean().default(true),
  dayStartHour: z.int().min(0).max(23).default(4),
  occupants: z.array(z.enum(['cat', 'dog', 'bird', 'fish', 'youngChild'])).default([]),
  /** Overrides the device's region for poison help. */
  poisonHelpRegion: z.string().nullable().default(null),
  lastRoomName: z.string().default(''),
  lastTimeBudgetMin: z.literal(TIME_BUDGETS).default(10),
  hasAiConsent: z.boolean().default(false),
  /** Set while the camera is open, because Android may destroy the app's activity behind it. */
  activePhotoRequest: photoRequestSchema.nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;
export type PhotoRequest = z.infer<typeof photoRequestSchema>;

export const defaultSettings: Settings = settingsSchema.parse({});
