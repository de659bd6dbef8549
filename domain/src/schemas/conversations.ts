import { z } from 'zod';

import { CONSULTATION_STATES } from '../vocabulary';

export const messageSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  /** Null in a visit's chat. */
  consultationId: z.string().nullable(),
  sender: z.enum(['nurse', 'patient']),
  text: z.string().nullable(),
  attachmentId: z.string().nullable(),
  sentAt: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

export const consultationSchema = z.object({
  /** The same as `orderId`. */
  id: z.string(),
  orderId: z.string(),
  type: z.enum(['text', 'phone']),
  state: z.enum(CONSULTATION_STATES),
  startedAt: z.string().nullable(),
  closedAt: z.string().nullable(),
  summary: z.string().nullable(),
  itemName: z.string(),
  patientName: z.string(),
  requestedAt: z.string(),
  feeCents: z.int(),
});
export type Consultation = z.infer<typeof consultationSchema>;

export const callLogSchema = z.object({
  id: z.string(),
  channel: z.enum(['masked_number', 'webrtc']),
  startedAt: z.string(),
  connectedAt: z.string().nullable(),
  endedAt: z.string().nullable(),
  /** Null while it lasts, and for a masked number, whose call the server can't see. */
  outcome: z.enum(['hung_up', 'declined', 'unanswered', 'failed']).nullable(),
});
export type CallLog = z.infer<typeof callLogSchema>;
