import { createObservable } from '@/src/utils/observable';

/** True while a patient holds the phone to sign. No notice about her other work may show then. */
export const isPhoneHandedOver = createObservable(false);
