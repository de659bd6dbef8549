import type { Offer } from '@home-nursing/domain';
import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { keepHallLive } from '@/src/services/liveHall';
import { myVisits, onCancelledByOperator } from '@/src/services/outbox/myVisits';
import { createLocalPush } from '@/src/services/push/pushService';
import { createObservable, type Observable, type Unsubscribe } from '@/src/utils/observable';

import { cancellationNotice, matchNotice } from './describeOffer';
import { matchNotifier } from './matchNotifier';

function openNotice(orderId?: string): void {
  if (!orderId) return router.dismissTo('/');
  const isHers = myVisits.get()?.some(({ order }) => order.id === orderId);
  router.push(isHers ? `/visit/${orderId}` : `/order/${orderId}`);
}

function tellOfOrders(path: Observable<string>): Unsubscribe {
  const push = createLocalPush(matchNotifier, openNotice);
  const untold: Offer[] = [];
  function tellMatches(): void {
    // The patient holds the phone while signing, and must see nothing of other orders or fees.
    if (untold.length > 0 && !path.get().endsWith('/sign')) push.showLocal(matchNotice(untold.splice(0)));
  }
  const subscriptions = [
    push.register(),
    push.onMatch((offers) => {
      untold.push(...offers);
      tellMatches();
    }),
    path.subscribe(tellMatches),
    onCancelledByOperator((order) => {
      const isInView = AppState.currentState === 'active' && path.get().startsWith(`/visit/${order.id}`);
      if (!isInView) push.showLocal(cancellationNotice(order));
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Keeps the hall live, and tells her on every screen of new matches and of visits that the operator cancelled. */
export function MatchWatch(): null {
  const pathname = usePathname();
  const [path] = useState(() => createObservable(pathname));
  useEffect(() => path.set(pathname), [path, pathname]);
  useEffect(() => tellOfOrders(path), [path]);
  useEffect(() => keepHallLive(), []);
  return null;
}
