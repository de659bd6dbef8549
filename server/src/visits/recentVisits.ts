import { LRUCache } from 'lru-cache';

import type { RowOf } from '../db/tables';

/** What the rules need to know of an order, at one revision. */
export type VisitFacts = Pick<
  RowOf<'orders'>,
  'kind' | 'state' | 'termsId' | 'lat' | 'lng' | 'acceptedAt' | 'progress' | 'flags' | 'revision' | 'cancelledBy'
>;

/**
 * The visits that this server last wrote, which saves a step its read. A copy may be stale, and needs no invalidation:
 * a write names the revision that it was judged on, and fails if the order has moved on.
 */
export class RecentVisits {
  private readonly known = new LRUCache<string, VisitFacts>({ max: 20_000 });

  recall(nurseId: string, orderId: string): VisitFacts | undefined {
    return this.known.get(`${nurseId} ${orderId}`);
  }

  remember(nurseId: string, orderId: string, facts: VisitFacts): void {
    const { kind, state, termsId, lat, lng, acceptedAt, progress, flags, revision, cancelledBy } = facts;
    const kept = { kind, state, termsId, lat, lng, acceptedAt, progress, flags, revision, cancelledBy };
    this.known.set(`${nurseId} ${orderId}`, kept);
  }

  forget(nurseId: string, orderId: string): void {
    this.known.delete(`${nurseId} ${orderId}`);
  }
}
