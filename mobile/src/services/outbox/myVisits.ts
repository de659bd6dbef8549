import type { Order } from '@home-nursing/domain';

import { online, uploadsWaiting } from '@/src/services/connection';
import { session } from '@/src/services/session';
import { createObservable, type Observable, type Unsubscribe } from '@/src/utils/observable';

import type { StoredVisit } from './items';
import type { Outbox } from './outbox';
import { viewOf, type VisitView } from './visitView';

const current = createObservable<readonly VisitView[] | null>(null);

/**
 * The signed-in nurse's visits on this phone, soonest first, with those that finished in the last day.
 * Null until `phoneOutbox()` has read the store, and empty while nobody is signed in.
 */
export const myVisits: Observable<readonly VisitView[] | null> = current;

/** Hears when a visit that she still counted on turns out to be cancelled. */
export function onCancelledByOperator(listener: (order: Order) => void): Unsubscribe {
  let before = current.get();
  return current.subscribe((visits) => {
    const wasOn = new Set(before?.filter((visit) => !visit.cancelledByOperator).map(({ order }) => order.id));
    before = visits;
    visits?.forEach(({ order, cancelledByOperator }) => cancelledByOperator && wasOn.has(order.id) && listener(order));
  });
}

export function followVisits({ visits, uploading }: Outbox): void {
  // A visit keeps its view until it changes, so that another visit's upload doesn't redraw its screen.
  const views = new WeakMap<StoredVisit, { active: string; view: VisitView }>();

  function cachedView(visit: StoredVisit): VisitView {
    // A try while the server is out of reach isn't worth calling an upload.
    const ids = online.get() ? visit.queue.map(({ item }) => item.id).filter((id) => uploading.get().has(id)) : [];
    const cached = views.get(visit);
    if (cached?.active === ids.join()) return cached.view;
    const view = viewOf(visit, new Set(ids));
    views.set(visit, { active: ids.join(), view });
    return view;
  }

  function publish(): void {
    const next = visits
      .get()
      .filter(({ nurseId }) => nurseId === session.get()?.nurseId)
      .map(cachedView)
      .sort(
        ({ order: one }, { order: other }) =>
          Date.parse(one.requestedAt) - Date.parse(other.requestedAt) || (one.id < other.id ? -1 : 1),
      );
    uploadsWaiting.set(next.some(({ waiting }) => waiting.some(({ refusal }) => !refusal)));
    const shown = current.get();
    if (shown?.length !== next.length || next.some((view, index) => view !== shown[index])) current.set(next);
  }

  [visits, uploading, session, online].forEach((source) => source.subscribe(publish));
  publish();
}
