import type { Consultation, ConsultationState, Order } from '@home-nursing/domain';
import { useEffect } from 'react';

import {
  conversationKeys,
  fetchConsultation,
  fetchConsultations,
  fetchOwnOrder,
  startConsultation,
  type ConsultationDetail,
} from '@/src/services/consultations';
import { myVisits } from '@/src/services/outbox/myVisits';

import { useObserved } from './useObserved';
import { usePagedData, useServerData, type ServerData } from './useServerData';

export function useConsultations(state: ConsultationState): ReturnType<typeof usePagedData<Consultation>> {
  return usePagedData(conversationKeys.list(state), (cursor) => fetchConsultations(state, cursor));
}

export function useConsultation(id: string): ServerData<ConsultationDetail> {
  return useServerData(conversationKeys.consultation(id), () => fetchConsultation(id));
}

/** The order behind a chat or call. Offline, a visit's comes from the phone. */
export function useContactedOrder(id: string): Order | undefined {
  const visit = useObserved(myVisits)?.find(({ order }) => order.id === id);
  return useServerData(conversationKeys.order(id), () => fetchOwnOrder(id)).data ?? visit?.order;
}

export function useStartOnOpening(order: Order | undefined): void {
  const waitingId = order && order.kind !== 'visit' && order.state === 'accepted' ? order.id : undefined;
  useEffect(() => {
    // If this fails, her first message starts it.
    if (waitingId) startConsultation(waitingId).catch(() => undefined);
  }, [waitingId]);
}
