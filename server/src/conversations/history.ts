import type { ServiceRecord } from '@home-nursing/domain';

import type { Db } from '../db/tables';
import { readCalls } from './calls';
import { findConsultation } from './consultations';
import { messagesOf } from './messages';

/** What was said on an order, for its record. */
export async function readConversation(
  db: Db,
  orderId: string,
): Promise<Pick<ServiceRecord, 'messages' | 'calls' | 'consultation'>> {
  const [messages, calls, consultation = null] = await Promise.all([
    messagesOf(db, orderId).execute(),
    readCalls(db, orderId),
    findConsultation(db, orderId),
  ]);
  return { messages, calls, consultation };
}
