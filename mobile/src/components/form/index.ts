export { CheckRow, Chip } from './choices';
export { DateInput } from './DateInput';
export { TextBox } from './TextBox';
