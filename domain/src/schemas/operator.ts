import { z } from 'zod';

import { LIMITS } from '../limits';
import { readNumber } from '../typing';
import { COORD_SYSTEMS, EARNING_STATES, FLAGS, ORDER_STATES, VERIFICATIONS } from '../vocabulary';
import { centsSchema } from './catalogue';
import { cursorQuerySchema, idSchema, appointmentSchema, optionalText, phoneSchema, requiredText } from './common';
import { orderSchema } from './orders';

/** Chinese map services give coordinates as text. */
const degreesSchema = z.preprocess((typed) => (typeof typed === 'string' ? readNumber(typed) : typed), z.number());

export const mapPositionSchema = z.object({
  lat: degreesSchema,
  lng: degreesSchema,
  coordSystem: z.enum(COORD_SYSTEMS),
});

/** Spreadsheets save a run of digits as a number. */
const digitsAsText = (typed: unknown): unknown => (Number.isSafeInteger(typed) ? String(typed) : typed);

const newOrderShape = {
  reference: z.preprocess(digitsAsText, optionalText(200)).nullish(),
  itemId: idSchema,
  patientName: requiredText(LIMITS.nameLength),
  patientPhone: z.preprocess(digitsAsText, phoneSchema),
  address: optionalText(LIMITS.addressLength).nullish(),
  district: optionalText(LIMITS.nameLength).nullish(),
  lat: degreesSchema.nullish(),
  lng: degreesSchema.nullish(),
  coordSystem: z.enum(COORD_SYSTEMS).nullish(),
  requestedAt: appointmentSchema,
  notes: optionalText(LIMITS.noteLength).nullish(),
  feeCents: centsSchema.nullish(),
};

/** Unknown fields are ignored, but `note` or `fee_cents` would silently lose an allergy or a price. */
function refuseMisspelling(order: unknown, context: z.RefinementCtx): unknown {
  const letters = (key: string): string => key.toLowerCase().replace(/[\s_-]/g, '');
  const given = order && typeof order === 'object' && !Array.isArray(order) ? Object.keys(order) : [];
  for (const meant of ['notes', 'feeCents', 'reference'].filter((key) => !given.includes(key))) {
    const typed = given.find((key) => letters(key).length > 2 && letters(meant).startsWith(letters(key)));
    if (typed) context.addIssue({ code: 'custom', path: [typed], message: `is not a field. Write it as ${meant}` });
  }
  return order;
}

/** A visit also needs its address, district and position, which only its item can tell. */
export const newOrderSchema = z.preprocess(refuseMisspelling, z.object(newOrderShape));
export type NewOrder = z.infer<typeof newOrderSchema>;

export const placedOrderSchema = z.object({ id: z.string(), patientUrl: z.string() });
export type PlacedOrder = z.infer<typeof placedOrderSchema>;

export const operatorOrderSchema = orderSchema.extend({
  reference: z.string().nullable(),
  flags: z.array(z.enum(FLAGS)),
});
export type OperatorOrder = z.infer<typeof operatorOrderSchema>;

export const verificationSchema = z.object({ verification: z.enum(VERIFICATIONS) });
export const operatorCancelSchema = z.object({ reason: requiredText(LIMITS.noteLength) });
export const paymentSchema = z.object({ amountCents: centsSchema.min(1) });

export const nursesQuerySchema = cursorQuerySchema.extend({
  verification: z.enum(VERIFICATIONS).optional(),
  phone: phoneSchema.optional(),
});
export const ordersQuerySchema = cursorQuerySchema.extend({
  state: z.enum(ORDER_STATES).optional(),
  flagged: z.stringbool().optional(),
});
export const earningsQuerySchema = cursorQuerySchema.extend({
  state: z.enum(EARNING_STATES).optional(),
  nurseId: idSchema.optional(),
});
