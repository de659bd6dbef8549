export * from './limits';
export * from './messageQueue';
export * from './messages';
export type { VoicePeer } from './negotiation';
export * from './voiceCall';
