import { z } from 'zod';

import { LIMITS } from '../limits';
import { COORD_SYSTEMS, EARNING_STATES, FLAGS, ORDER_STATES, VERIFICATIONS } from '../vocabulary';
import { centsSchema } from './catalogue';
import { cursorQuerySchema, idSchema, appointmentSchema, optionalText, phoneSchema, requiredText } from './common';
import { orderSchema } from './orders';

export const mapPositionSchema = z.object({ lat: z.number(), lng: z.number(), coordSystem: z.enum(COORD_SYSTEMS) });

/** A visit also needs its address, district and position, which only its item can tell. */
export const newOrderSchema = z.object({
  reference: requiredText(200).optional(),
  itemId: idSchema,
  patientName: requiredText(LIMITS.nameLength),
  patientPhone: phoneSchema,
  address: optionalText(LIMITS.addressLength).nullish(),
  district: optionalText(LIMITS.nameLength).nullish(),
  lat: z.number().nullish(),
  lng: z.number().nullish(),
  coordSystem: z.enum(COORD_SYSTEMS).nullish(),
  requestedAt: appointmentSchema,
  notes: optionalText(LIMITS.noteLength).nullish(),
  feeCents: centsSchema.nullish(),
});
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
