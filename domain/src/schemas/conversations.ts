import { z } from 'zod';

import { LIMITS } from '../limits';
import { CONSULTATION_STATES, ORDER_KINDS } from '../vocabulary';
import { cursorQuerySchema, idSchema, optionalText, requiredText, type ApiError } from './common';

export const messageSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  /** Null in a visit's chat. */
  consultationId: z.string().nullable(),
  sender: z.enum(['nurse', 'patient']),
  text: z.string().nullable(),
  attachmentId: z.string().nullable(),
  sentAt: z.string(),
  /** Rises within a chat. Clocks don't order it. */
  sequence: z.int(),
});
export type Message = z.infer<typeof messageSchema>;
export type Party = Message['sender'];

/** The sender makes the id, so that a message sent twice is stored once. */
export const messageInputSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    text: optionalText(LIMITS.noteLength).nullish(),
    attachmentId: idSchema.nullish(),
  })
  .refine(({ text, attachmentId }) => Boolean(text || attachmentId), {
    path: ['text'],
    message: 'must not be empty in a message without an image',
  });
export type MessageInput = z.infer<typeof messageInputSchema>;

/** `after` and `cursor` both name the last message that the reader has. */
export const messagesQuerySchema = z.object({ after: idSchema.optional(), cursor: idSchema.optional() });

export const readMarkSchema = z.object({ sequence: z.int32().min(0) });

export const unreadChatSchema = z.object({ orderId: z.string(), kind: z.enum(ORDER_KINDS), count: z.int() });
export type UnreadChat = z.infer<typeof unreadChatSchema>;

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

export const consultationsQuerySchema = cursorQuerySchema.extend({ state: z.enum(CONSULTATION_STATES).optional() });
export const closeConsultationSchema = z.object({ summary: requiredText(LIMITS.noteLength) });

const callOutcomeSchema = z.enum(['hung_up', 'declined', 'unanswered', 'failed']);
export type CallOutcome = z.infer<typeof callOutcomeSchema>;

export const callLogSchema = z.object({
  id: z.string(),
  channel: z.enum(['masked_number', 'webrtc']),
  startedAt: z.string(),
  connectedAt: z.string().nullable(),
  endedAt: z.string().nullable(),
  /** Null while it lasts, and for a masked number, whose call the server can't see. */
  outcome: callOutcomeSchema.nullable(),
});
export type CallLog = z.infer<typeof callLogSchema>;

export const callInputSchema = z.object({ orderId: idSchema });

export const iceServerSchema = z.object({
  urls: z.union([z.string(), z.array(z.string())]),
  username: z.string().optional(),
  credential: z.string().optional(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

export const roomRefSchema = z.object({ roomToken: idSchema });
export type RoomRef = z.infer<typeof roomRefSchema>;

const callRoomSchema = roomRefSchema.extend({ iceServers: z.array(iceServerSchema) });
export type CallRoom = z.infer<typeof callRoomSchema>;

export const callSessionSchema = z.union([z.object({ maskedNumber: z.string() }), callRoomSchema]);
export type CallSession = z.infer<typeof callSessionSchema>;

const sessionDescriptionSchema = z.object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(20_000) });
export type SessionDescription = z.infer<typeof sessionDescriptionSchema>;

const iceCandidateSchema = z.object({
  candidate: z.string().max(1000),
  sdpMid: z.string().max(64).nullish(),
  sdpMLineIndex: z.int().nullish(),
});
export type IceCandidate = z.infer<typeof iceCandidateSchema>;

export const callSignalSchema = roomRefSchema.extend({
  description: sessionDescriptionSchema.optional(),
  candidate: iceCandidateSchema.optional(),
});
export type CallSignal = z.infer<typeof callSignalSchema>;

export const callEndSchema = roomRefSchema.extend({ outcome: callOutcomeSchema });
export type CallEnd = z.infer<typeof callEndSchema>;

/** All that the patient's link shows of the order. */
export const patientViewSchema = z.object({
  orderId: z.string(),
  itemName: z.string(),
  requestedAt: z.string(),
  /** Null until a nurse accepts. */
  nurseName: z.string().nullable(),
});
export type PatientView = z.infer<typeof patientViewSchema>;

export type Acknowledgement<Data> = { data: Data } | { error: ApiError };
type Acknowledge<Data> = (acknowledgement: Acknowledgement<Data>) => void;

/** What the server tells both parties. */
export interface PartyEvents {
  'message:new': (message: Message) => void;
  'call:signal': (signal: CallSignal) => void;
  'call:ended': (end: CallEnd) => void;
}

/** What the server tells a nurse's socket about her chats, calls and consultations. */
export interface ConversationEvents extends PartyEvents {
  'consultation:waiting': (consultation: Consultation) => void;
  'consultation:close': (consultation: Consultation) => void;
}

/** What either party sends. */
export interface ConversationClientEvents {
  'message:send': (input: MessageInput, acknowledge: Acknowledge<Message>) => void;
  'call:signal': (signal: CallSignal) => void;
  'call:connected': (room: RoomRef) => void;
  'call:end': (end: CallEnd) => void;
}

export interface PatientEvents extends PartyEvents {
  /** A nurse accepted the order, or its time changed, or it ended. */
  'order:changed': () => void;
  'call:ringing': (room: CallRoom) => void;
  /** Stops the ringing on the patient's other pages. */
  'call:answered': (room: RoomRef) => void;
}

export interface PatientClientEvents extends ConversationClientEvents {
  'call:answer': (room: RoomRef, acknowledge: Acknowledge<RoomRef>) => void;
}
