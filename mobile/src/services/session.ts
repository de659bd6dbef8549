import { createObservable, type Observable } from '@/src/utils/observable';

import { secrets } from './secrets';

export interface Session {
  token: string;
  nurseId: string;
}

const SECRET_KEY = 'session';
const current = createObservable<Session | null>(null);
let restoring: Promise<void> | undefined;

export const session: Observable<Session | null> = current;

/** Reads the stored sign-in once. A failure, as before the phone's first unlock, leaves the next call to try again. */
export function restoreSession(): Promise<void> {
  restoring ??= secrets.read(SECRET_KEY).then(
    (stored) => current.set(stored ? (JSON.parse(stored) as Session) : null),
    (error: unknown) => {
      restoring = undefined;
      throw error;
    },
  );
  return restoring;
}

export async function beginSession(next: Session): Promise<void> {
  await secrets.write(SECRET_KEY, JSON.stringify(next));
  current.set(next);
}

/** Does nothing if she has signed in afresh since this token was sent. */
export async function endSession(token: string): Promise<void> {
  if (current.get()?.token !== token) return;
  current.set(null);
  await secrets.remove(SECRET_KEY);
}
