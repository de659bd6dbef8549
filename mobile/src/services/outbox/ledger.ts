import { isFinished, type ApiError } from '@home-nursing/domain';

import type { Database, Statement } from '@/src/services/store/database';
import { deleteDraftsOf } from '@/src/services/store/sweep';
import { takeTurns } from '@/src/services/store/turns';
import { createObservable, type Observable } from '@/src/utils/observable';

import { unsentOf, type KeptRecord, type OutboxItem, type Queued, type StoredVisit } from './items';

/** Gives the visit as it should be: the same object for no change, or undefined to remove it. */
type Revise = (visit: StoredVisit | undefined) => StoredVisit | undefined;

/** The visits in the store, mirrored in memory. The mirror shows a change only once it is committed. */
export interface Ledger {
  visits: Observable<readonly StoredVisit[]>;
  find: (nurseId: string, orderId: string) => StoredVisit | undefined;
  /** Changes take turns, so `revise` sees every earlier one. Each is one transaction. */
  change: (nurseId: string, orderId: string, revise: Revise) => Promise<void>;
}

interface VisitRow {
  nurse_id: string;
  order_id: string;
  record: string;
  settled_at: number | null;
}

interface ItemRow {
  nurse_id: string;
  order_id: string;
  position: number;
  item: string;
  synced: number;
  refusal: string | null;
}

async function load(store: Database): Promise<StoredVisit[]> {
  const visitRows = await store.read<VisitRow>('SELECT * FROM visits');
  const itemRows = await store.read<ItemRow>('SELECT * FROM outbox ORDER BY position');
  return visitRows.map((visit) => ({
    nurseId: visit.nurse_id,
    record: JSON.parse(visit.record) as KeptRecord,
    settledAt: visit.settled_at,
    queue: itemRows
      .filter((row) => row.nurse_id === visit.nurse_id && row.order_id === visit.order_id)
      .map((row) => ({
        item: JSON.parse(row.item) as OutboxItem,
        position: row.position,
        synced: row.synced === 1,
        refusal: row.refusal === null ? null : (JSON.parse(row.refusal) as ApiError),
      })),
  }));
}

function missingFrom(other: StoredVisit | undefined, visit: StoredVisit | undefined): Queued[] {
  const present = new Set(other?.queue);
  return visit?.queue.filter((queued) => !present.has(queued)) ?? [];
}

function statementsFor(nurseId: string, orderId: string, before?: StoredVisit, after?: StoredVisit): Statement[] {
  const statements = missingFrom(after, before).map(({ item }): Statement => [
    'DELETE FROM outbox WHERE id = ?',
    item.id,
  ]);
  const rows = missingFrom(before, after).map(({ item, position, synced, refusal }) => {
    const reason = refusal && JSON.stringify(refusal);
    return [item.id, nurseId, orderId, position, JSON.stringify(item), Number(synced), reason];
  });
  if (rows.length > 0) {
    // One statement for all of them needs no transaction, and so makes one trip to SQLite's thread.
    const sql = 'INSERT INTO outbox (id, nurse_id, order_id, position, item, synced, refusal) VALUES ';
    statements.push([sql + rows.map(() => '(?, ?, ?, ?, ?, ?, ?)').join(), ...rows.flat()]);
  }
  if (!after) {
    statements.push(['DELETE FROM visits WHERE nurse_id = ? AND order_id = ?', nurseId, orderId]);
    statements.push(deleteDraftsOf(nurseId, orderId));
    // Dated as long expired, so that the next sweep removes the files even if the app is killed first.
    statements.push(['UPDATE images SET saved_at = 0 WHERE nurse_id = ? AND order_id = ?', nurseId, orderId]);
  } else if (after.record !== before?.record || after.settledAt !== before.settledAt) {
    const sql = 'INSERT OR REPLACE INTO visits (nurse_id, order_id, record, settled_at) VALUES (?, ?, ?, ?)';
    statements.push([sql, nurseId, orderId, JSON.stringify(after.record), after.settledAt]);
  }
  return statements;
}

function withSettlement(visit: StoredVisit, now: number): StoredVisit {
  const settled = isFinished(visit.record.order.state) && unsentOf(visit).length === 0;
  return { ...visit, settledAt: settled ? (visit.settledAt ?? now) : null };
}

export async function openLedger(store: Database, now: () => number): Promise<Ledger> {
  const visits = createObservable<readonly StoredVisit[]>(await load(store));
  const inTurn = takeTurns();
  const find: Ledger['find'] = (nurseId, orderId) =>
    visits.get().find((visit) => visit.nurseId === nurseId && visit.record.order.id === orderId);

  const change: Ledger['change'] = (nurseId, orderId, revise) =>
    inTurn(async () => {
      const before = find(nurseId, orderId);
      const revised = revise(before);
      if (revised === before) return;
      const after = revised && withSettlement(revised, now());
      await store.write(...statementsFor(nurseId, orderId, before, after));
      const others = visits.get().filter((visit) => visit !== before);
      visits.set(after ? [...others, after] : others);
    });

  return { visits, find, change };
}
