import { buzz } from '@/src/utils/haptics';
import { createObservable, type Observable } from '@/src/utils/observable';

import type { StepContent } from './outbox/recorder';

/** Long enough to read, and to outlast a double tap. */
const SHOWN_MS = 700;

const current = createObservable<StepContent['step'] | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

/** The step that her last tap saved on the phone, for a moment afterwards. */
export const savedStep: Observable<StepContent['step'] | null> = current;

export function announceSaved(step: StepContent['step']): void {
  buzz('success');
  clearTimeout(timer);
  current.set(step);
  timer = setTimeout(() => current.set(null), SHOWN_MS);
}
