import { z } from 'zod';

import { ORDER_KINDS, ORDER_STATES } from '../vocabulary';
import { checklistFieldSchema } from './catalogue';
import { clashSchema, cursorQuerySchema, appointmentSchema } from './common';
import { visitProgressSchema } from './visits';

const orderFactsSchema = z.object({
  id: z.string(),
  itemId: z.string(),
  itemName: z.string(),
  kind: z.enum(ORDER_KINDS),
  requestedAt: z.string(),
  durationMin: z.int(),
  /** Empty for a consultation that was placed without one. */
  district: z.string(),
  feeCents: z.int(),
});

/** A card of the hall. Like the full brief, it holds nothing that identifies the patient. */
export const offerSchema = orderFactsSchema.extend({
  state: z.literal('open'),
  /** To the address rounded to 0.01°. Null for a consultation. */
  distanceKm: z.number().nullable(),
  distanceFrom: z.enum(['phone', 'home']).nullable(),
  clash: clashSchema.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

const serviceShape = { description: z.string(), checklist: z.array(checklistFieldSchema) };

/** All that a nurse may know of an order before she accepts it. */
export const briefSchema = offerSchema.extend(serviceShape);
export type Brief = z.infer<typeof briefSchema>;

export const orderSchema = orderFactsSchema.extend({
  ...serviceShape,
  state: z.enum(ORDER_STATES),
  patientName: z.string(),
  patientPhoneMasked: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  notes: z.string(),
  nurseId: z.string().nullable(),
  acceptedAt: z.string().nullable(),
  endedAt: z.string().nullable(),
  cancelReason: z.string().nullable(),
  cancelledBy: z.enum(['nurse', 'operator']).nullable(),
  /** How far the nurse has come. It moves on even after the operator has cancelled the order. */
  progress: visitProgressSchema,
  /** Rises with every change of the order or its record, so that the newer of two copies can be told. */
  revision: z.int(),
});
export type Order = z.infer<typeof orderSchema>;

export const viewpointQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90).optional(),
  lng: z.coerce.number().min(-180).max(180).optional(),
});
export const hallQuerySchema = viewpointQuerySchema.extend(cursorQuerySchema.shape);

export const rescheduleSchema = z.object({ requestedAt: appointmentSchema });
