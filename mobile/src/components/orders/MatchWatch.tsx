import { router } from 'expo-router';
import { useEffect } from 'react';

import { refreshHall } from '@/src/services/offers';
import { createLocalPush } from '@/src/services/push/pushService';
import { realtime } from '@/src/services/realtime';

import { noticeOf } from './describeOffer';
import { matchNotifier } from './matchNotifier';

const HALL_CHANGES = ['order:matched', 'order:unavailable', 'order:updated'] as const;
/** Changes that come within this time share one fetch. */
const GATHER_MS = 200;

function openMatch(orderId?: string): void {
  if (orderId) router.push(`/order/${orderId}`);
  else router.navigate('/');
}

/** Keeps the hall live, and tells her of new matches on every screen. */
export function MatchWatch(): null {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshSoon(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        void refreshHall();
      }, GATHER_MS);
    }
    const push = createLocalPush(matchNotifier, openMatch);
    const subscriptions = [
      push.register(),
      push.onMatch((offers) => push.showLocal(noticeOf(offers))),
      ...HALL_CHANGES.map((event) => realtime.on(event, refreshSoon)),
    ];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, []);
  return null;
}
