import { z } from 'zod';
import { APP_LOCALES } from '../rules/locales';
import {
  getTextLengthError,
  normalizeName,
  normalizeText,
  type TextLimits,
} from '../rules/text';

/** Lower-cased, so that ids compare equal to those that PostgreSQL returns. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
/** Converted to UTC and limited in range, because PostgreSQL refuses year 0 and offsets from 16 hours. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite(timestamp => new Date(timestamp).toISOString())
  .refine(
    timestamp => timestamp >= '1970' && timestamp < '3000',
    'out_of_range',
  );

export const appLocaleSchema = z.enum(APP_LOCALES);

/** A machine-generated string, such as a token or a cursor: printable ASCII only. */
export function createTokenSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .regex(/^[\x20-\x7E]+$/);
}

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'unknown_time_zone');

function createLimitedStringSchema(
  limits: TextLimits,
  normalize: (text: string) => string,
) {
  return z
    .string()
    .overwrite(normalize)
    .superRefine((text, refinement) => {
      const lengthError = getTextLengthError(text, limits);
      if (lengthError) {
        refinement.addIssue({ code: 'custom', message: lengthError });
      }
    })
    .describe(`${limits.min} to ${limits.max} graphemes`);
}

/** Multi-line member text, normalized and limited in graphemes. */
export function createTextSchema(limits: TextLimits) {
  return createLimitedStringSchema(limits, normalizeText);
}

/** Single-line member text without direction overrides. */
export function createNameSchema(limits: TextLimits) {
  return createLimitedStringSchema(limits, normalizeName);
}

export const pageQuerySchema = z.object({
  cursor: createTokenSchema(1024).optional(),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
