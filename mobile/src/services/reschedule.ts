import type { Order } from '@home-nursing/domain';

import { api } from './api';
import { keepAcceptedOrder } from './outbox/phoneOutbox';

/** Never queued: only the server can tell whether the new time clashes. */
export async function rescheduleVisit(nurseId: string, orderId: string, time: Date): Promise<void> {
  const order = await api.post<Order>(`/orders/${orderId}/reschedule`, { requestedAt: time.toISOString() });
  await keepAcceptedOrder(nurseId, order);
}
