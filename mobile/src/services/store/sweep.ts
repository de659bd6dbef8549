import type { ImageShelf } from '@/src/services/files/imageShelf';

import type { Database, Statement } from './database';
import { RETENTION_MS } from './retention';

export const UNSENT_MESSAGES_DRAFT = 'unsent-messages';

const HAS_NO_VISIT = '(nurse_id, order_id) NOT IN (SELECT nurse_id, order_id FROM visits)';
const IS_IN_NO_DRAFT = 'NOT EXISTS (SELECT 1 FROM drafts WHERE instr(drafts.value, images.name))';
const HOLDS_MESSAGES = `name = '${UNSENT_MESSAGES_DRAFT}' AND value <> '[]'`;

async function removeLooseImages(store: Database, images: ImageShelf, ...[where, ...params]: Statement): Promise<void> {
  const sql = `SELECT name FROM images WHERE ${HAS_NO_VISIT} AND ${IS_IN_NO_DRAFT} AND ${where}`;
  for (const { name } of await store.read<{ name: string }>(sql, ...params)) await images.remove(name);
}

/** The write-ahead log keeps old pages, and the patient details in them, until it is emptied. */
async function emptyLog(store: Database): Promise<void> {
  await store.read('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Removes what has outlived its time, whoever it belongs to. Unsent messages wait for as long as it takes. */
export async function sweepExpired(store: Database, images: ImageShelf, now: number): Promise<void> {
  await store.write(
    ['DELETE FROM saved_copies WHERE saved_at <= ?', now - RETENTION_MS.savedCopy],
    [
      `DELETE FROM drafts WHERE ${HAS_NO_VISIT} AND NOT (${HOLDS_MESSAGES}) AND saved_at <= ?`,
      now - RETENTION_MS.looseDraft,
    ],
  );
  await removeLooseImages(store, images, 'saved_at <= ?', now - RETENTION_MS.looseImage);
  await emptyLog(store);
}

/** Removes all of hers but unsent messages and what belongs to a visit that is still on the phone. */
export async function sweepNurse(store: Database, images: ImageShelf, nurseId: string): Promise<void> {
  await store.write(
    ['DELETE FROM saved_copies WHERE nurse_id = ?', nurseId],
    [`DELETE FROM drafts WHERE nurse_id = ? AND ${HAS_NO_VISIT} AND NOT (${HOLDS_MESSAGES})`, nurseId],
  );
  await removeLooseImages(store, images, 'nurse_id = ?', nurseId);
  await emptyLog(store);
}

/** Unsent chat messages outlast their visit, as they would a consultation. */
export function deleteDraftsOf(nurseId: string, orderId: string): Statement {
  return [`DELETE FROM drafts WHERE nurse_id = ? AND order_id = ? AND NOT (${HOLDS_MESSAGES})`, nurseId, orderId];
}

export async function countUnsentMessages(store: Database, nurseId: string): Promise<number> {
  const sql = `SELECT value FROM drafts WHERE nurse_id = ? AND ${HOLDS_MESSAGES}`;
  const rows = await store.read<{ value: string }>(sql, nurseId);
  return rows.reduce((sum, { value }) => sum + (JSON.parse(value) as unknown[]).length, 0);
}
