import {
  coarsen,
  type Brief,
  type Offer,
  type Order,
  type OrderKind,
  type Page,
  type Position,
} from '@home-nursing/domain';

import { logError } from '@/src/logging/log';

import { api } from './api';
import { fixIfPermitted } from './location/position';
import { keepAcceptedOrder } from './outbox/phoneOutbox';
import { refetchAfresh } from './queryClient';
import { gotNoReply, refusalOf } from './requestFailure';

/** Who has an order. It holds nothing of the patient, so a copy may be kept. */
export type Standing = { status: 'open'; brief: Brief } | { status: 'hers'; kind: OrderKind } | { status: 'gone' };

/** Where distances are measured from. Without it the server measures from her home. */
let viewpoint: Position | undefined;

export function refreshHall(): Promise<void> {
  return refetchAfresh(['hall']);
}

/** The hall never waits for a fix: it is fetched again if one shows that she has moved. */
export async function updateViewpoint(): Promise<void> {
  const fix = await fixIfPermitted();
  const next = fix ? coarsen(fix) : undefined;
  if (next?.lat === viewpoint?.lat && next?.lng === viewpoint?.lng) return;
  viewpoint = next;
  await refreshHall();
}

export function fetchOffers(cursor?: string): Promise<Page<Offer>> {
  return api.get('/orders/matched', { params: { ...viewpoint, cursor } });
}

const pathOf = (id: string): string => `/orders/${encodeURIComponent(id)}`;

async function keepWon(nurseId: string, order: Order): Promise<Standing> {
  // The order is hers even if the phone can't store it now. The next refresh of her visits tries again.
  await keepAcceptedOrder(nurseId, order).catch((error: unknown) => logError('accepted order not kept', error));
  return { status: 'hers', kind: order.kind };
}

export async function fetchStanding(nurseId: string, id: string): Promise<Standing> {
  try {
    const order = await api.get<Brief | Order>(pathOf(id), { params: viewpoint });
    return 'nurseId' in order ? await keepWon(nurseId, order) : { status: 'open', brief: order };
  } catch (error) {
    if (refusalOf(error)?.code === 'not_found') return { status: 'gone' };
    throw error;
  }
}

/** Never queued. Rejects on an overlap, and when the server can't be asked. */
export async function claimOffer(nurseId: string, id: string): Promise<Standing> {
  try {
    return await keepWon(nurseId, await api.post<Order>(`${pathOf(id)}/accept`, {}));
  } catch (error) {
    const refusal = refusalOf(error);
    if (refusal && refusal.code !== 'overlap') return { status: 'gone' };
    // The claim may have gone through with only its reply lost.
    const standing = gotNoReply(error) ? await fetchStanding(nurseId, id).catch(() => null) : null;
    if (standing && standing.status !== 'open') return standing;
    throw error;
  }
}

export async function passOffer(id: string): Promise<void> {
  await api.post(`${pathOf(id)}/pass`, {});
}

export async function undoPass(id: string): Promise<void> {
  await api.delete(`${pathOf(id)}/pass`);
  await refreshHall();
}
