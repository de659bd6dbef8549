import {
  advanceVisit,
  isFinished,
  isImplausibleTime,
  JUST_ACCEPTED,
  type Flag,
  type VisitEvent,
  type VisitProgress,
} from '@home-nursing/domain';
import { stringify } from 'safe-stable-stringify';

import type { Context } from '../context';
import { breaks, statement } from '../db/statement';
import type { Db, EntryType } from '../db/tables';
import { addEarning } from '../earnings/queries';
import { notFound, Refusal } from '../errors';
import { digestOf } from '../secrets';
import type { VisitFacts } from './recentVisits';

export interface Outcome {
  receipt: { orderId: string; sequence: number; receivedAt: string };
  progress: VisitProgress;
  flags: Flag[];
  distanceM?: number;
}

/** One thing that a phone sends about an order. */
export interface Entry<Body> {
  nurseId: string;
  orderId: string;
  type: EntryType;
  /** All that a replay must repeat. `at` is the phone's clock. */
  input: { id: string; at?: string };
  /** What it is to the visit's state machine, if anything. */
  event?: VisitEvent;
  /** What is kept, and what a replay gets. */
  body: (outcome: Outcome) => Body;
  /** Further writes, in the same transaction. */
  alongside?: (trx: Db, order: VisitFacts) => Promise<unknown>;
}

const selectFacts = statement<
  [nurseId: string, orderId: string, id: string, type: EntryType],
  VisitFacts & { earlier: [digest: string, body: unknown] | null }
>(`
  select kind, state, terms_id, lat, lng, accepted_at, progress, flags, revision, cancelled_by, (
    select json_build_array(digest, body) from record_entries where nurse_id = $1 and id = $3 and type = $4) as earlier
  from orders where nurse_id = $1 and id = $2`);

// Writes nothing if the order has changed since it was read, so no lock is held while the rules run.
const append = statement<unknown[], object>(`
  with moved as (
    update orders
    set revision = revision + 1, state = $3, progress = $4, flags = $5,
      ended_at = case when $6 then now() else ended_at end,
      held = case when $7 then null else held end
    where id = $1 and revision = $2
    returning id, nurse_id, revision)
  insert into record_entries (nurse_id, order_id, sequence, type, id, digest, body)
  select nurse_id, id, revision, $8, $9, $10, $11 from moved
  returning sequence`);

function unlessRefusal(error: unknown): undefined {
  if (!(error instanceof Refusal)) throw error;
}

async function judge(context: Context, order: VisitFacts, entry: Entry<unknown>): Promise<Outcome> {
  const { orderId, event } = entry;
  const { at } = entry.input;
  const receipt = { orderId, sequence: order.revision + 1, receivedAt: new Date().toISOString() };
  const outcome: Outcome = { receipt, progress: order.progress ?? JUST_ACCEPTED, flags: [] };
  if (event) {
    if (order.kind !== 'visit' && event.type !== 'cancel' && event.type !== 'incident') {
      throw new Refusal('out_of_order', 'A consultation has no steps, photos or signature.');
    }
    const { checklist } = await context.terms.get(context.db, order.termsId);
    // A consultation has no progress of its own: once it is active or closed, its state alone bars cancelling.
    const isConsulting = order.kind !== 'visit' && order.state !== 'cancelled';
    const before = isConsulting ? { ...outcome.progress, state: order.state } : outcome.progress;
    const verdict = advanceVisit({ address: { lat: order.lat ?? 0, lng: order.lng ?? 0 }, checklist }, before, event);
    if (!verdict.ok) throw new Refusal(verdict.refusal.code, verdict.refusal.message, verdict.refusal);
    Object.assign(outcome, { progress: verdict.progress, flags: [...verdict.flags], distanceM: verdict.distanceM });
  }
  if (at && isImplausibleTime(at, order.acceptedAt ?? 0, receipt.receivedAt)) outcome.flags.push('implausible_time');
  if (order.cancelledBy === 'operator') outcome.flags.push('uploaded_after_cancel');
  return outcome;
}

async function payFee(trx: Db, nurseId: string, id: string): Promise<void> {
  const { itemName, feeCents } = await trx
    .selectFrom('orders')
    .select(['itemName', 'feeCents'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await addEarning(trx, { id, itemName, nurseId }, feeCents);
}

/** False if another write to the order came first, or the id has been used. */
async function store(
  { db, sharedCommits, orderChanges, recentVisits }: Context,
  order: VisitFacts,
  entry: Entry<unknown>,
  { progress, flags, digest, body }: Outcome & { digest: string; body: unknown },
): Promise<boolean> {
  const { nurseId, orderId, alongside } = entry;
  // What the operator cancelled stays cancelled, while her progress moves on.
  const state = entry.event && !isFinished(order.state) ? progress.state : order.state;
  const ends = isFinished(state) && !isFinished(order.state);
  const earns = ends && state === 'completed';
  const allFlags = [...new Set([...order.flags, ...flags])];
  const freesHerTime = ends || progress.cannotFinish;

  async function write(target: Db): Promise<boolean> {
    const change = [orderId, order.revision, state, JSON.stringify(progress), allFlags, ends, freesHerTime];
    const written = await append(target, ...change, entry.type, entry.input.id, digest, JSON.stringify(body));
    if (written.length === 0) return false;
    await alongside?.(target, order);
    if (earns) await payFee(target, nurseId, orderId);
    return true;
  }

  const stored = await (alongside || earns ? db.transaction().execute(write) : write(sharedCommits)).catch(
    (error: unknown) => {
      if (breaks(error, 'record_entries_pkey')) return false;
      throw error;
    },
  );
  if (stored && !isFinished(state)) {
    recentVisits.remember(nurseId, orderId, {
      ...order,
      state,
      progress,
      flags: allFlags,
      revision: order.revision + 1,
    });
  } else {
    recentVisits.forget(nurseId, orderId);
  }
  if (stored && ends)
    orderChanges.emit('changed', { change: 'ended', order: { id: orderId, kind: order.kind, nurseId } });
  return stored;
}

/** Judges the entry by these facts. Undefined if they turn out to be stale, or the id has been used. */
async function attempt<Body>(
  context: Context,
  order: VisitFacts,
  entry: Entry<Body>,
  digest: string,
): Promise<{ body: Body } | undefined> {
  const outcome = await judge(context, order, entry);
  const body = entry.body(outcome);
  return (await store(context, order, entry, { ...outcome, digest, body })) ? { body } : undefined;
}

/** Checks an entry against the visit's rules and stores it once. The same id and content again gets the same body. */
export async function recordEntry<Body>(context: Context, entry: Entry<Body>): Promise<Body> {
  const { nurseId, orderId, type, input } = entry;
  const digest = digestOf(stringify([orderId, input]));

  const remembered = context.recentVisits.recall(nurseId, orderId);
  // Only a success can be trusted from memory. A refusal is tried again on what the database holds.
  const quick = remembered && (await attempt(context, remembered, entry, digest).catch(unlessRefusal));
  if (quick) return quick.body;

  for (;;) {
    const [order] = await selectFacts(context.db, nurseId, orderId, input.id, type);
    if (!order) throw notFound('order');
    if (order.earlier?.[0] === digest) return order.earlier[1] as Body;
    if (order.earlier) throw new Refusal('id_reused', `The id ${input.id} was already used for something else.`);
    const stored = await attempt(context, order, entry, digest);
    if (stored) return stored.body;
  }
}
