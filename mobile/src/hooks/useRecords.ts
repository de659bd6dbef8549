import type { Earning, EarningsPage, RecordSummary, ServiceRecord } from '@home-nursing/domain';
import { useFocusEffect } from 'expo-router';

import { queryClient } from '@/src/services/queryClient';
import { fetchEarnings, fetchRecords, fetchServiceRecord, type RecordFilter } from '@/src/services/records';

import { usePagedData, useServerData, type ServerData } from './useServerData';

type Paged<Item> = ReturnType<typeof usePagedData<Item>>;

export function useRecords(filter: RecordFilter): Paged<RecordSummary> {
  const key = ['records', filter.month ?? 'all', filter.type ?? 'all'];
  return usePagedData(key, (cursor) => fetchRecords(filter, cursor));
}

export function useServiceRecord(id: string): ServerData<ServiceRecord> {
  return useServerData(['record', id], () => fetchServiceRecord(id));
}

export function refreshRecords(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['records'] });
}

export function refreshEarnings(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['earnings'] }, { cancelRefetch: false });
}

const refresh = (): void => void refreshEarnings();

/** The sums and the ledger under them, which load, fail and refresh as one. */
export function useEarnings(): Paged<Earning> & { sums: EarningsPage | undefined } {
  const sums = useServerData(['earnings', 'sums'], () => fetchEarnings());
  const ledger = usePagedData(['earnings', 'ledger'], fetchEarnings);
  // The tab stays mounted while she earns on other screens.
  useFocusEffect(refresh);
  return { ...ledger, sums: sums.data, failure: ledger.failure ?? sums.failure, refresh };
}
