import { z } from 'zod';

import { LIMITS } from '../limits';
import { ATTACHMENT_KINDS, FLAGS, INCIDENT_KINDS, ORDER_STATES } from '../vocabulary';
import { answersSchema } from './catalogue';
import { idSchema, instantSchema, latSchema, lngSchema, optionalText, requiredText } from './common';

export const visitProgressSchema = z.object({
  state: z.enum(ORDER_STATES),
  answers: answersSchema,
  photoIds: z.array(z.string()),
  /** Signatures given since the answers last changed. */
  signatureIds: z.array(z.string()),
  cannotFinish: z.boolean(),
});
export type VisitProgress = z.infer<typeof visitProgressSchema>;

/** The phone makes the id and reads the time. */
const stamp = { id: idSchema, at: instantSchema };
const place = { lat: latSchema.nullable().default(null), lng: lngSchema.nullable().default(null) };
const note = optionalText(LIMITS.noteLength).nullish();

const signerSchema = z.object({ name: requiredText(LIMITS.nameLength), relationship: requiredText(LIMITS.nameLength) });
export type Signer = z.infer<typeof signerSchema>;

const stepBase = z.object({ ...stamp, ...place });

export const stepInputSchema = z.discriminatedUnion('step', [
  stepBase.extend({
    step: z.literal('contact'),
    payload: z.object({ outcome: z.enum(['confirmed', 'reschedule']), note }),
  }),
  stepBase.extend({ step: z.literal('depart'), payload: z.object({}).default({}) }),
  stepBase.extend({ step: z.literal('arrive'), payload: z.object({ overrideNote: note }).default({}) }),
  stepBase.extend({ step: z.literal('start'), payload: z.object({}).default({}) }),
  stepBase.extend({ step: z.literal('checklist'), payload: z.object({ answers: z.record(idSchema, z.unknown()) }) }),
  stepBase.extend({
    step: z.literal('complete'),
    payload: z.object({ signatureId: idSchema.nullish(), signer: signerSchema.nullish() }).default({}),
  }),
]);
export type StepInput = z.infer<typeof stepInputSchema>;

/** What the server adds to whatever it stores of a visit. */
const receipt = {
  orderId: z.string(),
  /** The place in the visit's timeline, shared by steps, attachments and incidents. Clocks don't order it. */
  sequence: z.int(),
  receivedAt: z.string(),
};

export const visitStepSchema = z.intersection(
  stepInputSchema,
  z.object({ ...receipt, flags: z.array(z.enum(FLAGS)), distanceM: z.number().nullable(), synced: z.literal(true) }),
);
export type VisitStep = z.infer<typeof visitStepSchema>;

export const cancelInputSchema = z.object({ ...stamp, reason: requiredText(LIMITS.noteLength) });
export type CancelInput = z.infer<typeof cancelInputSchema>;

export const incidentInputSchema = z
  .object({
    ...stamp,
    kind: z.enum(INCIDENT_KINDS),
    note: optionalText(LIMITS.noteLength).default(''),
    /** With `refused_upload`: what waited on the phone, kept as evidence. */
    items: z.array(z.unknown()).max(LIMITS.evidenceItems).optional(),
  })
  .refine((incident) => incident.kind !== 'cannot_finish' || incident.note !== '', {
    path: ['note'],
    message: "is required when a visit can't be finished",
  });
export type IncidentInput = z.infer<typeof incidentInputSchema>;

export const incidentSchema = incidentInputSchema.safeExtend(receipt);
export type Incident = z.infer<typeof incidentSchema>;

export const routePointSchema = z.object({ at: instantSchema, lat: latSchema, lng: lngSchema });
export type RoutePoint = z.infer<typeof routePointSchema>;

export const routeInputSchema = z.object({
  id: idSchema,
  points: z.array(routePointSchema).min(1).max(LIMITS.routePointsPerBatch),
});
export type RouteInput = z.infer<typeof routeInputSchema>;

export const attachmentInputSchema = z.object({ ...stamp, kind: z.enum(ATTACHMENT_KINDS), orderId: idSchema });
export type AttachmentInput = z.infer<typeof attachmentInputSchema>;

export const attachmentSchema = attachmentInputSchema.extend({
  ...receipt,
  /** A path from the server's root, which needs the token. */
  remoteUrl: z.string(),
  uploaded: z.literal(true),
  width: z.int(),
  height: z.int(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
