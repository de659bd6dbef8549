import {
  coarsen,
  type Brief,
  type Offer,
  type Order,
  type OrderKind,
  type Page,
  type Position,
} from '@home-nursing/domain';
import type { InfiniteData } from '@tanstack/react-query';

import { logError } from '@/src/logging/log';

import { api } from './api';
import { REQUEST_TIMEOUT_MS } from './apiClient';
import { fixIfPermitted } from './location/position';
import { keepAcceptedOrder } from './outbox/phoneOutbox';
import { queryClient, refetchAfresh } from './queryClient';
import { gotNoReply, refusalOf } from './requestFailure';

/** Who has an order. It holds nothing of the patient, so a copy may be kept. */
export type Standing = { status: 'open'; brief: Brief } | { status: 'hers'; kind: OrderKind } | { status: 'gone' };

export const OFFERS_KEY = ['hall', 'offers'];
/** She has already waited for the claim itself. */
const CHECK_TIMEOUT_MS = 4000;

// Order Detail reads the list too, which is no reason to fetch every page of it again.
queryClient.setQueryDefaults(OFFERS_KEY, { refetchOnMount: false });

/** Where distances are measured from. Without it the server measures from her home. */
let viewpoint: Position | undefined;

export function refreshHall(): Promise<void> {
  return refetchAfresh(['hall']);
}

/** Lets a fetch under way finish first, so that a stream of changes can't keep the hall from ever loading. */
export async function refreshHallInTurn(): Promise<void> {
  await queryClient.refetchQueries({ queryKey: ['hall'], fetchStatus: 'fetching' }, { cancelRefetch: false });
  await refreshHall();
}

/** Takes a card off the hall without waiting for the server's list. */
export function dropOffer(id: string): void {
  queryClient.setQueryData<InfiniteData<Page<Offer>>>(
    OFFERS_KEY,
    (hall) =>
      hall && {
        ...hall,
        pages: hall.pages.map((page) => ({ ...page, items: page.items.filter((offer) => offer.id !== id) })),
      },
  );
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

export async function fetchStanding(nurseId: string, id: string, timeout = REQUEST_TIMEOUT_MS): Promise<Standing> {
  try {
    const order = await api.get<Brief | Order>(pathOf(id), { params: viewpoint, timeout });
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
    const standing = gotNoReply(error) ? await fetchStanding(nurseId, id, CHECK_TIMEOUT_MS).catch(() => null) : null;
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
