import { z } from 'zod';

export const idSchema = z.string().min(1).max(100);

/** Wider than the forms' limits, which may change while released files must still restore. */
export const textSchema = z.string().max(20_000);
export const nameSchema = z.string().min(1).max(500);

/** The ranges start at the Unix epoch, because a phone's clock can be reset to it. */
export const timestampSchema = z
  .int()
  .min(0)
  .lt(Date.UTC(2200, 0, 1));
export const dateSchema = z.iso.date().refine((date) => date >= '1969-01-01' && date < '2200-01-01');

export const timeOfDaySchema = z.iso.time({ precision: -1 });

export const positionSchema = z.int().min(0).max(1_000_000);

/** Has no separator, escape or leading dot, so that it cannot address a file outside the photo directory. */
export const fileNameSchema = z.string().regex(/^\w[\w.-]{0,99}$/);

export function hasNoDuplicates(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}
