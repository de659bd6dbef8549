import { z } from 'zod';

import { FLAGS, ORDER_KINDS } from '../vocabulary';
import { cursorQuerySchema, monthSchema } from './common';
import { callLogSchema, consultationSchema, messageSchema } from './conversations';
import { earningSchema } from './earnings';
import { orderSchema } from './orders';
import { attachmentSchema, incidentSchema, routePointSchema, visitStepSchema } from './visits';

export const recordsQuerySchema = cursorQuerySchema.extend({
  month: monthSchema.optional(),
  type: z.enum(ORDER_KINDS).optional(),
});

export const recordSummarySchema = orderSchema.pick({
  id: true,
  itemId: true,
  itemName: true,
  kind: true,
  state: true,
  patientName: true,
  district: true,
  requestedAt: true,
  endedAt: true,
  feeCents: true,
});
export type RecordSummary = z.infer<typeof recordSummarySchema>;

/** Everything stored about an accepted order, finished or not. */
export const serviceRecordSchema = z.object({
  order: orderSchema,
  steps: z.array(visitStepSchema),
  /** Without the photos that she removed. */
  attachments: z.array(attachmentSchema),
  messages: z.array(messageSchema),
  calls: z.array(callLogSchema),
  incidents: z.array(incidentSchema),
  route: z.array(routePointSchema),
  flags: z.array(z.enum(FLAGS)),
  consultation: consultationSchema.nullable(),
  earning: earningSchema.nullable(),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
