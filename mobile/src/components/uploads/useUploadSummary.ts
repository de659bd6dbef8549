import { useEffect, useState } from 'react';

import { useObserved } from '@/src/hooks/useObserved';
import { useOpenVisits } from '@/src/hooks/useOpenVisits';
import { unsentMessages } from '@/src/services/chat/unsentMessages';
import { online } from '@/src/services/connection';

import { summariseUploads, type UploadLine } from './describeUpload';

/** An upload on a good connection is over within this, and a line about it would only make the screen jump. */
const GRACE_MS = 1500;

/** The line on what waits for one order, or for all. Null when there is nothing to tell. */
export function useUploadSummary(orderId?: string): UploadLine | null {
  const visits = useOpenVisits().visits.filter(({ order }) => !orderId || order.id === orderId);
  const messages = useObserved(unsentMessages).filter((message) => !orderId || message.orderId === orderId);
  const isOnline = useObserved(online);
  const summary = summariseUploads(visits, messages);
  const isWaiting = summary !== null;

  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setHasLasted(true), GRACE_MS);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isWaiting]);
  return hasLasted || !isOnline || summary?.hasRefusal ? summary : null;
}
