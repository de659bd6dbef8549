// What she has typed or begun on one order, as JSON. Writes commit in the order of their calls, and reject with a
// `StoreFailure`. A visit's drafts leave the phone with the visit.
import { phoneStore } from './phoneStore';

/** A draft of this name is a list of chat messages that wait to be sent. Signing out warns of it and keeps it. */
export { UNSENT_MESSAGES_DRAFT } from './sweep';

const ONE_DRAFT = 'nurse_id = ? AND order_id = ? AND name = ?';

export async function readDraft<Value>(nurseId: string, orderId: string, name: string): Promise<Value | null> {
  const sql = `SELECT value FROM drafts WHERE ${ONE_DRAFT}`;
  const [row] = await phoneStore.read<{ value: string }>(sql, nurseId, orderId, name);
  return row ? (JSON.parse(row.value) as Value) : null;
}

/** Her drafts of one name, across her orders. */
export async function listDrafts<Value>(nurseId: string, name: string): Promise<{ orderId: string; value: Value }[]> {
  const sql = 'SELECT order_id, value FROM drafts WHERE nurse_id = ? AND name = ?';
  const rows = await phoneStore.read<{ order_id: string; value: string }>(sql, nurseId, name);
  return rows.map((row) => ({ orderId: row.order_id, value: JSON.parse(row.value) as Value }));
}

export function writeDraft(nurseId: string, orderId: string, name: string, value: unknown): Promise<void> {
  const sql = 'INSERT OR REPLACE INTO drafts (nurse_id, order_id, name, value, saved_at) VALUES (?, ?, ?, ?, ?)';
  return phoneStore.write([sql, nurseId, orderId, name, JSON.stringify(value), Date.now()]);
}

export function removeDraft(nurseId: string, orderId: string, name: string): Promise<void> {
  return phoneStore.write([`DELETE FROM drafts WHERE ${ONE_DRAFT}`, nurseId, orderId, name]);
}
