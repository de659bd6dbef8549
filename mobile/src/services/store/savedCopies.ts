import { phoneStore } from './phoneStore';
import { RETENTION_MS } from './retention';

export interface SavedCopy<Data> {
  data: Data;
  savedAt: number;
}

/** The last copy of a list that was fetched for this nurse. A copy expires after a day: it may name patients. */
export async function readSavedCopy<Data>(nurseId: string, key: string): Promise<SavedCopy<Data> | null> {
  const [row] = await phoneStore.read<{ data: string; saved_at: number }>(
    'SELECT data, saved_at FROM saved_copies WHERE nurse_id = ? AND key = ? AND saved_at > ?',
    nurseId,
    key,
    Date.now() - RETENTION_MS.savedCopy,
  );
  return row ? { data: JSON.parse(row.data) as Data, savedAt: row.saved_at } : null;
}

export function writeSavedCopy(nurseId: string, key: string, data: unknown): Promise<void> {
  const sql = 'INSERT OR REPLACE INTO saved_copies (nurse_id, key, data, saved_at) VALUES (?, ?, ?, ?)';
  return phoneStore.write([sql, nurseId, key, JSON.stringify(data), Date.now()]);
}
