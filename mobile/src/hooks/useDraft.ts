import { useCallback, useEffect, useRef, useState } from 'react';

import { useNurseId } from '@/src/context/NurseContext';
import { readDraft, removeDraft, writeDraft } from '@/src/services/store/drafts';

export interface Draft<Value> {
  /** Null when there is none. */
  value: Value | null;
  /** Show the fields only once this is false. */
  isLoading: boolean;
  /** Shows the value at once and saves it. Null removes the draft. */
  setValue: (value: Value | null) => void;
  /** The `StoreFailure` of the last save, or null. Show it: what she typed is on screen but not on the phone. */
  failure: unknown;
}

/** Something that she types on an order, saved at every change so that it outlives the app being killed. */
export function useDraft<Value>(orderId: string, name: string): Draft<Value> {
  const nurseId = useNurseId();
  const key = JSON.stringify([nurseId, orderId, name]);
  const [held, setHeld] = useState<{ key: string; value: Value | null }>();
  const [failure, setFailure] = useState<unknown>(null);
  const currentKey = useRef(key);

  useEffect(() => {
    currentKey.current = key;
    const show = (value: Value | null): void => {
      if (currentKey.current === key) setHeld((typed) => (typed?.key === key ? typed : { key, value }));
    };
    readDraft<Value>(nurseId, orderId, name).then(show, (error: unknown) => {
      setFailure(error);
      show(null);
    });
  }, [key, nurseId, orderId, name]);

  const setValue = useCallback(
    (value: Value | null) => {
      setHeld({ key, value });
      const saving = value === null ? removeDraft(nurseId, orderId, name) : writeDraft(nurseId, orderId, name, value);
      saving.then(() => setFailure(null), setFailure);
    },
    [key, nurseId, orderId, name],
  );

  return { value: held?.key === key ? held.value : null, isLoading: held?.key !== key, setValue, failure };
}
