export * from './choices';
export * from './DateInput';
export * from './TextBox';
