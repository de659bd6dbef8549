import { createObservable, type Observable, type Unsubscribe } from '@/src/utils/observable';

const reachable = createObservable(true);
const catchUps = createObservable(0);

/** Whether our server answered last time. What the phone thinks of its network is only a hint to ask again. */
export const online: Observable<boolean> = reachable;

/** Whether something that she recorded is waiting for the connection, which makes it worth trying more often. */
export const uploadsWaiting = createObservable(false);

/** Fires on reconnecting and on return to the foreground, when the socket may have missed something. */
export function onCatchUp(listener: () => void): Unsubscribe {
  return catchUps.subscribe(() => listener());
}

export function requestCatchUp(): void {
  catchUps.set(catchUps.get() + 1);
}

export function reportReachability(isReachable: boolean): void {
  reachable.set(isReachable);
}
