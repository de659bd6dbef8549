import { z } from 'zod';

import { LIMITS } from '../limits';
import { MINUTES_PER_DAY } from '../time';
import { readDigits } from '../typing';
import { VERIFICATIONS } from '../vocabulary';
import { idSchema, latSchema, lngSchema, phoneSchema, requiredText } from './common';

export const codeRequestSchema = z.object({ phone: phoneSchema });

export const codeCheckSchema = z.object({
  phone: phoneSchema,
  code: z
    .string()
    .max(40)
    .overwrite(readDigits)
    .regex(new RegExp(`^\\d{${LIMITS.codeDigits}}$`), `must be ${LIMITS.codeDigits} digits`),
});

export const nurseSchema = z.object({
  id: z.string(),
  phone: z.string(),
  /** Empty until she has set up her profile, like `licenceNo`. */
  name: z.string(),
  licenceNo: z.string(),
  /** A path from the server's root, which needs her token. */
  photoUrl: z.string().nullable(),
  verification: z.enum(VERIFICATIONS),
  radiusKm: z.int(),
  acceptingNow: z.boolean(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
});
export type Nurse = z.infer<typeof nurseSchema>;

export const signedInSchema = z.object({ token: z.string(), isNew: z.boolean(), nurse: nurseSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const profileChangeSchema = z
  .object({
    name: requiredText(LIMITS.nameLength),
    licenceNo: requiredText(LIMITS.licenceLength).normalize('NFKC'),
    radiusKm: z.int().min(LIMITS.radiusKm.min).max(LIMITS.radiusKm.max),
    acceptingNow: z.boolean(),
    homeLat: latSchema.nullable(),
    homeLng: lngSchema.nullable(),
  })
  .partial()
  .refine(({ homeLat, homeLng }) => typeof homeLat === typeof homeLng, {
    path: ['homeLat'],
    message: 'and homeLng must be given together',
  });
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const offeringsSchema = z.object({ itemIds: z.array(idSchema).max(500) });
export type Offerings = z.infer<typeof offeringsSchema>;

const slotEdgeSchema = z.int().min(0).max(MINUTES_PER_DAY).multipleOf(LIMITS.slotMinutes);

const slotSchema = z
  .object({ weekday: z.int().min(0).max(6), startMin: slotEdgeSchema, endMin: slotEdgeSchema })
  .refine(({ startMin, endMin }) => startMin < endMin, { path: ['endMin'], message: 'must be after startMin' });
export type AvailabilitySlot = z.infer<typeof slotSchema>;

export const availabilitySchema = z.object({
  slots: z.array(slotSchema).max((7 * MINUTES_PER_DAY) / LIMITS.slotMinutes),
  exceptions: z
    .array(z.object({ date: z.iso.date(), closed: z.boolean() }))
    .max(LIMITS.dateExceptions)
    .default([]),
});
export type Availability = z.infer<typeof availabilitySchema>;
