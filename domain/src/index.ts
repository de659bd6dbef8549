// Rules, and the schemas' types alone: zod and the phone-number tables stay out of the app's bundle.
export * from './checklist';
export * from './conversations';
export * from './coordinates';
export * from './geo';
export * from './limits';
export * from './money';
export * from './privacy';
export * from './schedule';
export type * from './schemas';
export * from './signature';
export * from './time';
export * from './typing';
export * from './visit';
export * from './vitals';
export * from './vocabulary';
