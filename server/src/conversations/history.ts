import type { ServiceRecord } from '@home-nursing/domain';

import type { Db } from '../db/tables';

/** What was said on an order, for its record. */
export async function readConversation(
  _db: Db,
  _orderId: string,
): Promise<Pick<ServiceRecord, 'messages' | 'calls' | 'consultation'>> {
  return { messages: [], calls: [], consultation: null };
}
