import { isFinished, type Order, type Page, type ServiceRecord } from '@home-nursing/domain';

import { refusalOf } from '@/src/services/requestFailure';

import { unsentOf, without, type KeptRecord, type StoredVisit } from './items';
import type { Account, OutboxParts } from './parts';

/** Brings the server's records to the phone. The fetching methods reject with a `RequestFailure`. */
export interface Refresher {
  keepOrder: (nurseId: string, order: Order) => Promise<void>;
  refreshVisit: (orderId: string) => Promise<void>;
  refreshAll: () => Promise<void>;
}

function keptPartOf({ order, steps, attachments, incidents, route, earning }: ServiceRecord): KeptRecord {
  // Evidence holds whole images, and no screen shows it.
  const bareIncidents = incidents.map((incident) => ({ ...incident, items: undefined }));
  return { order, steps, attachments, incidents: bareIncidents, route, earning };
}

function withOrder(nurseId: string, visit: StoredVisit | undefined, order: Order): StoredVisit {
  if (!visit) {
    // A revision below any of the server's, since its steps are still to be fetched.
    const lists = { steps: [], attachments: [], incidents: [], route: [] };
    return {
      nurseId,
      record: { order: { ...order, revision: -1 }, ...lists, earning: null },
      queue: [],
      settledAt: null,
    };
  }
  // The progress must stay in step with the record's lists, so a bare order brings only its time.
  const kept = visit.record.order;
  if (order.revision < kept.revision || order.requestedAt === kept.requestedAt) return visit;
  return { ...visit, record: { ...visit.record, order: { ...kept, requestedAt: order.requestedAt } } };
}

export function createRefresher({ ledger, api, account }: OutboxParts): Refresher {
  async function fetchVisit({ nurseId, token }: Account, orderId: string): Promise<void> {
    // Only what was acknowledged before the request left is sure to be in its reply.
    const acknowledged = ledger.find(nurseId, orderId)?.queue.filter(({ synced }) => synced) ?? [];
    const fetched = await api
      .get<ServiceRecord>(`/records/${encodeURIComponent(orderId)}`, { token })
      .catch((error: unknown) => {
        if (refusalOf(error)?.code !== 'not_found') throw error;
        return null;
      });
    await ledger.change(nurseId, orderId, (visit) => {
      if (account.get()?.nurseId !== nurseId) return visit;
      if (fetched?.order.kind !== 'visit') return visit && unsentOf(visit).length > 0 ? visit : undefined;
      const record = keptPartOf(fetched);
      if (!visit) return { nurseId, record, queue: [], settledAt: null };
      if (record.order.revision < visit.record.order.revision) return visit;
      return { ...without(visit, acknowledged), record };
    });
  }

  async function fetchActiveVisits({ token }: Account): Promise<Order[]> {
    const orders: Order[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Order> = await api.get('/orders/active', { token, params: { cursor: cursor ?? undefined } });
      orders.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return orders.filter(({ kind }) => kind === 'visit');
  }

  async function refreshAll(): Promise<void> {
    const reader = account.get();
    if (!reader) return;
    const revisions = new Map((await fetchActiveVisits(reader)).map(({ id, revision }) => [id, revision]));
    const stale = new Set(revisions.keys());
    for (const { record, queue } of ledger.visits.get().filter(({ nurseId }) => nurseId === reader.nurseId)) {
      const { id, state, revision } = record.order;
      const isCurrent = isFinished(state) || revisions.get(id) === revision;
      if (isCurrent && !queue.some(({ synced }) => synced)) stale.delete(id);
      else stale.add(id);
    }
    await Promise.all([...stale].map((orderId) => fetchVisit(reader, orderId)));
  }

  return {
    keepOrder: async (nurseId, order) => {
      if (order.kind === 'visit') await ledger.change(nurseId, order.id, (visit) => withOrder(nurseId, visit, order));
    },
    refreshVisit: async (orderId) => {
      const reader = account.get();
      if (reader) await fetchVisit(reader, orderId);
    },
    refreshAll,
  };
}
