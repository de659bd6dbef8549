import type { EarningsPage, OrderKind, Page, RecordSummary, ServiceRecord } from '@home-nursing/domain';

import { api } from './api';

export interface RecordFilter {
  month?: string;
  type?: OrderKind;
}

export function fetchRecords(filter: RecordFilter, cursor?: string): Promise<Page<RecordSummary>> {
  return api.get('/records', { params: { ...filter, cursor } });
}

export function fetchServiceRecord(id: string): Promise<ServiceRecord> {
  return api.get(`/records/${encodeURIComponent(id)}`);
}

export function fetchEarnings(cursor?: string): Promise<EarningsPage> {
  return api.get('/earnings', { params: { cursor } });
}
