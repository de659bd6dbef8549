export const VERIFICATIONS = ['pending', 'verified', 'rejected'] as const;
export type Verification = (typeof VERIFICATIONS)[number];

export const ORDER_KINDS = ['visit', 'consult_text', 'consult_phone'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

/** In the order that a visit passes through them. */
export const ORDER_STATES = [
  'open',
  'accepted',
  'contacted',
  'en_route',
  'arrived',
  'in_service',
  'completed',
  'cancelled',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

export const STEP_NAMES = ['contact', 'depart', 'arrive', 'start', 'checklist', 'complete'] as const;
export type StepName = (typeof STEP_NAMES)[number];

export const INCIDENT_KINDS = ['emergency_call', 'cannot_finish', 'refused_upload'] as const;
export type IncidentKind = (typeof INCIDENT_KINDS)[number];

export const ATTACHMENT_KINDS = ['photo', 'signature', 'chat_image'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const CONSULTATION_STATES = ['waiting', 'active', 'closed'] as const;
export type ConsultationState = (typeof CONSULTATION_STATES)[number];

export const EARNING_STATES = ['pending', 'settled', 'reversed'] as const;
export type EarningState = (typeof EARNING_STATES)[number];

export const COORD_SYSTEMS = ['wgs84', 'gcj02', 'bd09'] as const;
export type CoordSystem = (typeof COORD_SYSTEMS)[number];

export const FIELD_TYPES = [
  'step',
  'temperature',
  'pulse',
  'respiration',
  'spo2',
  'number',
  'bloodPressure',
  'choice',
  'text',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** Reasons for the operator to look at an order. */
export const FLAGS = [
  'no_location',
  'arrive_override',
  'implausible_time',
  'alarming_vitals',
  'cancelled_by_nurse',
  'uploaded_after_cancel',
  'closed_without_contact',
  ...INCIDENT_KINDS,
] as const;
export type Flag = (typeof FLAGS)[number];

export const ERROR_STATUS = {
  invalid: 400,
  wrong_code: 400,
  unauthorized: 401,
  not_found: 404,
  taken: 409,
  overlap: 409,
  not_eligible: 409,
  out_of_order: 409,
  id_reused: 409,
  too_large: 413,
  too_far: 422,
  no_location: 422,
  checklist_incomplete: 422,
  signature_required: 422,
  too_many_photos: 422,
  bad_image: 422,
  blank_signature: 422,
  too_many_requests: 429,
  internal: 500,
  gateway_failed: 502,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export function isFinished(state: OrderState): boolean {
  return state === 'completed' || state === 'cancelled';
}
