import { useEffect, useState, useSyncExternalStore } from 'react';

import { drawLater } from '@/src/utils/drawLater';
import type { Observable } from '@/src/utils/observable';

export function useObserved<Value>({ subscribe, get }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, get, get);
}

/** For a value that redraws whole screens, which then follow it a moment later. */
export function useObservedLater<Value>({ subscribe, get }: Observable<Value>): Value {
  const [value, setValue] = useState(get);
  useEffect(() => {
    const follow = (): void => drawLater(() => setValue(get()));
    follow();
    return subscribe(follow);
  }, [subscribe, get]);
  return value;
}
