import type { Unsubscribe } from '@/src/utils/observable';

/** It may show on a locked screen, so it holds nothing of a patient. */
export interface OrderNotice {
  title: string;
  body: string;
  /** Absent when the notice stands for several orders. */
  orderId?: string;
  isCancellation?: boolean;
}

/** Whatever puts a notice in front of her. */
export interface Notifier {
  start: (onOpen: (orderId?: string) => void) => Promise<Unsubscribe>;
  show: (notice: OrderNotice) => Promise<void>;
}
