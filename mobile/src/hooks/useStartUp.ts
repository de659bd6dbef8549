import { useEffect, useState } from 'react';

import { watchConnection } from '@/src/services/connectionWatch';
import { startUploads } from '@/src/services/outbox/uploads';
import { restoreSession } from '@/src/services/session';
import { openPhoneStore } from '@/src/services/store/phoneStore';

interface StartUp {
  isReady: boolean;
  failure: unknown;
  retry: () => void;
}

/** The first screen waits only for her stored sign-in. The store opens behind it. */
export function useStartUp(): StartUp {
  const [isReady, setReady] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => watchConnection(), []);
  useEffect(() => {
    if (failure) return;
    restoreSession()
      .then(() => setReady(true))
      .then(openPhoneStore)
      .catch(setFailure);
    return startUploads();
  }, [failure]);
  return { isReady, failure, retry: () => setFailure(undefined) };
}
