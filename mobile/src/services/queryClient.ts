import { QueryClient } from '@tanstack/react-query';

import { onCatchUp } from './connection';
import { session } from './session';

// A failure shows at once with Retry, and a catch-up refetches, so the library's own retries and pauses are off.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

/** Invalidating alone lets a first fetch that is under way stand, though it may have been answered before the change. */
export async function refetchAfresh(queryKey?: string[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey, predicate: (query) => !query.isStatic() });
  await queryClient.invalidateQueries({ queryKey });
}

onCatchUp(() => void refetchAfresh());
session.subscribe(() => queryClient.clear());
