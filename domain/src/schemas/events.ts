import type { Brief } from './orders';

/** What the server tells a nurse's socket about her orders and her account. */
export interface OrderEvents {
  'order:matched': (brief: Brief) => void;
  'order:unavailable': (order: { id: string }) => void;
  'order:updated': (order: { id: string }) => void;
  /** The operator changed her verification or her home. */
  'nurse:updated': () => void;
}
