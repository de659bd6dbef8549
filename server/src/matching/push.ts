import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from '../context';
import { statement } from '../db/statement';
import type { Db } from '../db/tables';
import { selectOpenOrders, selectViewers, toBrief } from './offers';
import { DISTANCE_KM, IS_OFFERED } from './rule';

/** Orders that leave the hall within this time are announced together. */
const WITHDRAWAL_BATCH_MS = 20;

type Candidate = [nurseId: string, distanceKm: number | null];

const selectCandidates = statement<[string], { candidates: Candidate[] | null }>(
  `select json_agg(json_build_array(n.id, ${DISTANCE_KM})) as candidates from orders o, nurses n where o.id = $1 and ${IS_OFFERED}`,
);

/** Gives a column of the matches that weren't logged yet, so that the push happens once for each order and nurse. */
const logNewMatches = (matches: string, column: string): string => `
  with fresh as (insert into matches (order_id, nurse_id, distance_km) ${matches} on conflict do nothing returning ${column})
  select json_agg(${column}) as ids from fresh`;

const matchOrder = statement<[string, string[], (number | null)[]], { ids: string[] | null }>(
  logNewMatches('select $1, * from unnest($2::text[], $3::float8[])', 'nurse_id'),
);
const matchNurse = statement<[string], { ids: string[] | null }>(
  logNewMatches(
    `select o.id, n.id, ${DISTANCE_KM} from orders o, nurses n where n.id = $1 and ${IS_OFFERED}`,
    'order_id',
  ),
);
const selectOffered = statement<[string], { id: string }>(
  `select o.id from orders o, nurses n where n.id = $1 and ${IS_OFFERED}`,
);
const selectMatched = statement<[string[]], { orderId: string; nurseIds: string[] }>(`
  select o.id as order_id, (
    select coalesce(json_agg(m.nurse_id), '[]') from matches m
    where m.order_id = o.id and m.nurse_id is distinct from o.nurse_id) as nurse_ids
  from orders o where o.id = any ($1)`);

/** Call after the order's commit, so that it and a nurse who changes at that moment can't miss each other. */
export async function pushOrder({ db, realtime }: Context, orderId: string): Promise<void> {
  const [found] = await selectCandidates(db, orderId);
  const here: Candidate[] = [];
  const away: Candidate[] = [];
  for (const candidate of found?.candidates ?? [])
    (realtime.isConnectedHere(candidate[0]) ? here : away).push(candidate);
  // Logging hundreds of matches takes as long as finding them, so those who are listening don't wait for the rest.
  for (const group of [here, away].filter(({ length }) => length > 0)) {
    const [fresh] = await matchOrder(
      db,
      orderId,
      group.map(([id]) => id),
      group.map(([, distanceKm]) => distanceKm),
    );
    if (fresh?.ids) realtime.announce('matched', { orderIds: [orderId], nurseIds: fresh.ids });
  }
}

export async function pushToNurse({ db, realtime }: Context, nurseId: string): Promise<void> {
  const [fresh] = await matchNurse(db, nurseId);
  if (fresh?.ids) realtime.announce('matched', { orderIds: fresh.ids, nurseIds: [nurseId] });
}

/** Makes a change to what a nurse can do, then tells her which offers came and went. */
export async function withRematch<Result>(
  context: Context,
  nurseId: string,
  change: (trx: Db) => Promise<Result>,
): Promise<Result> {
  const { result, gone } = await context.db.transaction().execute(async (trx) => {
    const before = await selectOffered(trx, nurseId);
    const result = await change(trx);
    const kept = new Set(before.length > 0 ? (await selectOffered(trx, nurseId)).map(({ id }) => id) : []);
    return { result, gone: before.map(({ id }) => id).filter((id) => !kept.has(id)) };
  });
  if (gone.length > 0) context.realtime.announce('unmatched', { orderIds: gone, nurseId });
  await pushToNurse(context, nurseId);
  return result;
}

async function deliverMatches(context: Context, orderIds: string[], nurseIds: string[]): Promise<void> {
  const { db, realtime } = context;
  const here = nurseIds.filter((id) => realtime.isConnectedHere(id));
  if (here.length === 0) return;
  const [viewers, orders] = await Promise.all([selectViewers(db, here), selectOpenOrders(db, orderIds)]);
  for (const packed of orders) {
    for (const viewer of viewers) {
      realtime.toNurseHere(viewer.id).emit('order:matched', await toBrief(context, packed, viewer));
    }
  }
}

async function deliverWithdrawals({ db, realtime }: Context, orderIds: string[]): Promise<void> {
  if (realtime.socketsHere().size === 0) return;
  for (const { orderId, nurseIds } of await selectMatched(db, orderIds)) {
    const here = nurseIds.filter((id) => realtime.isConnectedHere(id));
    if (here.length > 0) realtime.toNurseHere(...here).emit('order:unavailable', { id: orderId });
  }
}

/** Keeps the halls of the nurses who are connected to this server live. */
export function keepHallsLive(context: Context): void {
  const { realtime, background, orderChanges } = context;
  realtime.on('matched', ({ orderIds, nurseIds }) =>
    background.run('push matches', () => deliverMatches(context, orderIds, nurseIds)),
  );
  realtime.on('unmatched', ({ orderIds, nurseId }) => {
    for (const id of orderIds) realtime.toNurseHere(nurseId).emit('order:unavailable', { id });
  });
  realtime.on('withdrawn', ({ orderIds }) =>
    background.run('withdraw offers', () => deliverWithdrawals(context, orderIds)),
  );

  const leaving: string[] = [];
  orderChanges.on('changed', ({ change, order }) => {
    const wasOpen = change === 'accepted' || order.nurseId === null;
    if (!wasOpen || leaving.push(order.id) > 1) return;
    background.run('announce withdrawn offers', async () => {
      await sleep(WITHDRAWAL_BATCH_MS);
      realtime.announce('withdrawn', { orderIds: leaving.splice(0) });
    });
  });
}
