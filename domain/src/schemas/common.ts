import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';

import { foldTyping } from '../typing';
import { ERROR_STATUS, type ErrorCode } from '../vocabulary';

export const idSchema = z.string().regex(/^[\w.~-]{1,64}$/, 'must be 1–64 URL-safe characters');
export const idParamsSchema = z.object({ id: idSchema });

export const instantSchema = z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time with an offset' });
/** A time that someone chose, unlike a phone's clock, which may say anything. */
export const appointmentSchema = z
  .string()
  // Spreadsheets and other languages' libraries write `2030-01-08 10:00+0800`.
  .overwrite((typed) =>
    foldTyping(typed)
      .replace(/^(\S{10})[ T](\d\d:\d\d)(?=[Z+-])/, '$1T$2:00')
      .replace(/^(\S{10}) /, '$1T')
      .replace(/([+-]\d\d)(\d\d)$/, '$1:$2'),
  )
  .pipe(instantSchema.regex(/^2/, 'must lie in the years 2000 to 2999'));
export const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'must be a month such as 2027-01');

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);

/** A field's length limit can cut an emoji in half. The stray half becomes U+FFFD, as it would in the database. */
export const optionalText = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength)
    .overwrite((text) => text.replace(/\p{Surrogate}/gu, '\uFFFD'))
    .refine((text) => !text.includes('\0'), 'must not hold a NUL character');
export const requiredText = (maxLength: number): z.ZodString => optionalText(maxLength).min(1, 'must not be empty');

/** A phone number as people type it, with China as the default country. Gives E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((typed, context) => {
    const phone = parsePhoneNumberFromString(foldTyping(typed), { defaultCountry: 'CN', extract: false });
    if (phone?.isValid()) return phone.number as string;
    context.addIssue({ code: 'custom', message: 'is not a valid phone number' });
    return z.NEVER;
  });

export const cursorQuerySchema = z.object({ cursor: z.string().max(300).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** One of her own visits that is in the way of another. */
export const clashSchema = z.object({
  id: z.string(),
  itemName: z.string(),
  requestedAt: z.string(),
  durationMin: z.int(),
});
export type Clash = z.infer<typeof clashSchema>;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** With `too_far`. */
  distanceM: z.number().optional(),
  /** The fields at fault, with `invalid` and `checklist_incomplete`. */
  keys: z.array(z.string()).optional(),
  /** With `overlap`. */
  clash: clashSchema.optional(),
  /** With `too_many_requests`. */
  retryAfterSeconds: z.int().optional(),
});
export type ApiError = z.infer<typeof apiErrorSchema>;
