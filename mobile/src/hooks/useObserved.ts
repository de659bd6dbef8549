import { useSyncExternalStore } from 'react';

import type { Observable } from '@/src/utils/observable';

export function useObserved<Value>({ subscribe, get }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, get, get);
}
