import { createObservable, type Unsubscribe } from '@/src/utils/observable';

/** It may show on a locked screen, so it holds nothing of a patient. */
export interface PhoneNotice {
  kind: 'match' | 'cancellation' | 'message';
  title: string;
  body: string;
  /** The screen that a tap opens. A notice takes the place of an earlier one with the same path. */
  path: '/' | `/${'order' | 'visit' | 'chat'}/${string}`;
}

/** Whatever puts a notice in front of her. */
export interface Notifier {
  start: (onOpen: (path: PhoneNotice['path']) => void) => Promise<Unsubscribe>;
  show: (notice: PhoneNotice) => Promise<void>;
}

const posted = createObservable<PhoneNotice | null>(null);

/** Tells her on any screen: by a notification on a phone, and by a toast in a browser. */
export function postNotice(notice: PhoneNotice): void {
  posted.set(notice);
}

export function onNoticePosted(listener: (notice: PhoneNotice) => void): Unsubscribe {
  return posted.subscribe((notice) => notice && listener(notice));
}
