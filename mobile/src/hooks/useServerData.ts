import type { Page } from '@home-nursing/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useNurseId } from '@/src/context/NurseContext';
import { logError } from '@/src/logging/log';
import { online } from '@/src/services/connection';
import { readSavedCopy, writeSavedCopy, type SavedCopy } from '@/src/services/store/savedCopies';

import { useObserved } from './useObserved';

export interface ServerData<Data> {
  /** The last copy, from the phone's store until the server answers. */
  data: Data | undefined;
  savedAt: number | undefined;
  failure: unknown;
  isOffline: boolean;
  refresh: () => void;
}

interface Fetched<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => unknown;
}

function useLastCopy<Data>(
  queryKey: string[],
  { data, dataUpdatedAt, error, refetch }: Fetched<Data>,
): ServerData<Data> {
  const nurseId = useNurseId();
  const key = queryKey.join('/');
  const [saved, setSaved] = useState<{ key: string; copy: SavedCopy<Data> | null }>();
  useEffect(() => {
    const task =
      data === undefined
        ? readSavedCopy<Data>(nurseId, key).then((copy) => setSaved({ key, copy }))
        : writeSavedCopy(nurseId, key, data);
    task.catch((failure: unknown) => logError('saved copy failed', failure));
  }, [nurseId, key, data]);
  const copy = data === undefined ? (saved?.key === key ? saved.copy : null) : { data, savedAt: dataUpdatedAt };
  return {
    data: copy?.data,
    savedAt: copy?.savedAt,
    failure: error,
    isOffline: !useObserved(online),
    refresh: () => void refetch(),
  };
}

export function useServerData<Data>(queryKey: string[], load: () => Promise<Data>): ServerData<Data> {
  return useLastCopy(queryKey, useQuery({ queryKey, queryFn: load }));
}

function joinPages<Item>({ pages }: { pages: Page<Item>[] }): { items: Item[]; pages: number } {
  return { items: pages.flatMap(({ items }) => items), pages: pages.length };
}

export function usePagedData<Item>(
  queryKey: string[],
  load: (cursor?: string) => Promise<Page<Item>>,
): ServerData<Item[]> & { loadMore: () => void } {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => load(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor ?? undefined,
    select: joinPages<Item>,
  });
  // A list tells of its end only once, so the wish is kept through a refresh that is under way or that cancels it.
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const key = queryKey.join('/');
  const [reached, setReached] = useState<{ key: string; pages: number }>();
  const pages = data?.pages ?? 0;
  const isWanted = reached?.key === key && reached.pages === pages && hasNextPage && !isFetching && !isError;
  useEffect(() => void (isWanted && fetchNextPage()), [isWanted, pages, fetchNextPage]);
  return {
    ...useLastCopy(queryKey, {
      data: data?.items,
      dataUpdatedAt: query.dataUpdatedAt,
      error: query.error,
      refetch: query.refetch,
    }),
    loadMore: () => {
      setReached({ key, pages });
      if (isError && hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
