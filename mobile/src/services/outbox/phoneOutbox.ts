// The app's one outbox. Whatever writes rejects with a `StoreFailure` when the phone couldn't save it.
import type { Order, Verdict } from '@home-nursing/domain';

import { api } from '@/src/services/api';
import { keptImages } from '@/src/services/files/keptImages';
import { session } from '@/src/services/session';
import { openOnce } from '@/src/services/store/once';
import { phoneStore } from '@/src/services/store/phoneStore';
import { newId } from '@/src/utils/ids';

import type { Correction } from './corrections';
import { followVisits } from './myVisits';
import { openOutbox, type UnsentWork } from './outbox';
import type { VisitEntry } from './recorder';

export const phoneOutbox = openOnce(async () => {
  const world = { store: phoneStore, images: keptImages, api, account: session, makeId: newId, now: () => Date.now() };
  const outbox = await openOutbox(world);
  followVisits(outbox);
  return outbox;
});

/** Stores an order that she accepted or rescheduled, so that its visit works offline. A consultation is ignored. */
export async function keepAcceptedOrder(nurseId: string, order: Order): Promise<void> {
  await (await phoneOutbox()).keepOrder(nurseId, order);
}

/**
 * Checks an entry against the visit's rules and, if it passes, commits it to the phone before resolving.
 * Entries take turns, and the same one twice within a second is recorded once. It needs no React and no connection.
 */
export async function recordOnVisit(nurseId: string, orderId: string, entry: VisitEntry): Promise<Verdict> {
  return (await phoneOutbox()).record(nurseId, orderId, entry);
}

export async function keepSignature(nurseId: string, orderId: string, pngUri: string): Promise<string> {
  return (await phoneOutbox()).keepSignature(nurseId, orderId, pngUri);
}

export async function correctUpload(nurseId: string, orderId: string, itemId: string, how: Correction): Promise<void> {
  await (await phoneOutbox()).correct(nurseId, orderId, itemId, how);
}

export async function countUnsent(nurseId: string): Promise<UnsentWork> {
  return (await phoneOutbox()).countUnsent(nurseId);
}

/** For sign-out, once the session has ended. Keeps unsent items, a visit under way and their drafts. */
export async function eraseNurseData(nurseId: string): Promise<void> {
  await (await phoneOutbox()).eraseNurse(nurseId);
}
