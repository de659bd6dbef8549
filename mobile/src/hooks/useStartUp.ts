import { useEffect, useState } from 'react';

import { watchConnection } from '@/src/services/connectionWatch';
import { startUploads } from '@/src/services/outbox/uploads';
import { restoreSession, session } from '@/src/services/session';
import { readSetting } from '@/src/services/settings';
import { openPhoneStore } from '@/src/services/store/phoneStore';

import { useObserved } from './useObserved';

interface StartUp {
  isReady: boolean;
  isSignedIn: boolean;
  failure: unknown;
  retry: () => void;
}

/** A sign-in that expired leaves patients' details on the phone, and they must still be removed on time. */
function useHoldsNurseData(isSignedIn: boolean): boolean {
  const [hasLastAccount, setHasLastAccount] = useState(false);
  useEffect(() => {
    void readSetting('lastAccount').then((last) => setHasLastAccount(last !== null));
  }, [isSignedIn]);
  return isSignedIn || hasLastAccount;
}

/** The first screen waits only for her stored sign-in. The store and the uploads start behind it, once they have work. */
export function useStartUp(): StartUp {
  const [isReady, setReady] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const isSignedIn = useObserved(session) !== null;
  const hasWork = useHoldsNurseData(isSignedIn);

  useEffect(() => {
    if (!failure) restoreSession().then(() => setReady(true), setFailure);
  }, [failure]);
  useEffect(() => (hasWork ? watchConnection() : undefined), [hasWork]);
  useEffect(() => {
    if (failure || !hasWork) return;
    openPhoneStore().catch(setFailure);
    return startUploads();
  }, [failure, hasWork]);

  return { isReady, isSignedIn, failure, retry: () => setFailure(undefined) };
}
