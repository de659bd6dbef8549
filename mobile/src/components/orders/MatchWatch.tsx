import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useNotifier } from '@/src/hooks/useNotifier';
import { isPhoneHandedOver } from '@/src/services/handOver';
import { keepHallLive } from '@/src/services/liveHall';
import { onCancelledByOperator } from '@/src/services/outbox/myVisits';
import { onNoticePosted, postNotice, type Notifier, type PhoneNotice } from '@/src/services/push/notifier';
import { createLocalPush } from '@/src/services/push/pushService';
import type { Unsubscribe } from '@/src/utils/observable';

import { cancellationNotice, matchNotice } from './describeOffer';

function showNotices(notifier: Notifier, currentPath: () => string): Unsubscribe {
  function open(path: PhoneNotice['path']): void {
    if (path === currentPath()) return;
    if (path !== '/') return router.push(path);
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path);
  }
  const push = createLocalPush(notifier, open);
  const unshown: PhoneNotice[] = [];
  function showUnshown(): void {
    if (!isPhoneHandedOver.get()) unshown.splice(0).forEach(push.showLocal);
  }
  const subscriptions = [
    push.register(),
    push.onMatch((offers) => postNotice(matchNotice(offers))),
    onCancelledByOperator((order) => {
      const notice = cancellationNotice(order);
      if (AppState.currentState !== 'active' || currentPath() !== notice.path) postNotice(notice);
    }),
    onNoticePosted((notice) => {
      unshown.push(notice);
      showUnshown();
    }),
    isPhoneHandedOver.subscribe(showUnshown),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Keeps the hall live, and shows every notice: new matches, visits that the operator cancelled, and messages. */
export function MatchWatch(): null {
  const pathname = usePathname();
  const currentPath = useEffectEvent(() => pathname);
  const notifier = useNotifier();
  useEffect(() => showNotices(notifier, () => currentPath()), [notifier]);
  useEffect(() => keepHallLive(), []);
  return null;
}
