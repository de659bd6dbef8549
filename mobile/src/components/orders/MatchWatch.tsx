import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { keepHallLive } from '@/src/services/liveHall';
import { onCancelledByOperator } from '@/src/services/outbox/myVisits';
import { onNoticePosted, postNotice, type PhoneNotice } from '@/src/services/push/notifier';
import { createLocalPush } from '@/src/services/push/pushService';
import { createObservable, type Observable, type Unsubscribe } from '@/src/utils/observable';

import { cancellationNotice, matchNotice } from './describeOffer';
import { phoneNotifier } from './phoneNotifier';

function showNotices(screen: Observable<string>): Unsubscribe {
  function open(path: PhoneNotice['path']): void {
    if (path === screen.get()) return;
    if (path !== '/') return router.push(path);
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path);
  }
  const push = createLocalPush(phoneNotifier, open);
  const unshown: PhoneNotice[] = [];
  function showUnshown(): void {
    // The patient holds the phone while signing, and must see nothing of other orders or fees.
    if (!screen.get().endsWith('/sign')) unshown.splice(0).forEach(push.showLocal);
  }
  const subscriptions = [
    push.register(),
    push.onMatch((offers) => postNotice(matchNotice(offers))),
    onCancelledByOperator((order) => {
      const notice = cancellationNotice(order);
      if (AppState.currentState !== 'active' || screen.get() !== notice.path) postNotice(notice);
    }),
    onNoticePosted((notice) => {
      unshown.push(notice);
      showUnshown();
    }),
    screen.subscribe(showUnshown),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Keeps the hall live, and shows every notice: new matches, visits that the operator cancelled, and messages. */
export function MatchWatch(): null {
  const pathname = usePathname();
  const [screen] = useState(() => createObservable(pathname));
  useEffect(() => screen.set(pathname), [screen, pathname]);
  useEffect(() => showNotices(screen), [screen]);
  useEffect(() => keepHallLive(), []);
  return null;
}
