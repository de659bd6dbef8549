import type { Consultation, ConsultationState, Order, Page } from '@home-nursing/domain';

import { newId } from '@/src/utils/ids';

import { api } from './api';
import { refetchAfresh } from './queryClient';

const ALL = 'conversations';
export const conversationKeys = {
  list: (state: ConsultationState): string[] => [ALL, 'list', state],
  consultation: (id: string): string[] => [ALL, 'consultation', id],
  order: (id: string): string[] => [ALL, 'order', id],
};

export function refreshConversations(): Promise<void> {
  return refetchAfresh([ALL]);
}

export function fetchOwnOrder(id: string): Promise<Order> {
  return api.get(`/orders/${id}`);
}

export function fetchConsultations(state: ConsultationState, cursor?: string): Promise<Page<Consultation>> {
  return api.get('/consultations', { params: { state, cursor } });
}

export interface ConsultationDetail {
  consultation: Consultation;
  order: Order;
}

export async function fetchConsultation(id: string): Promise<ConsultationDetail> {
  const [consultation, order] = await Promise.all([api.get<Consultation>(`/consultations/${id}`), fetchOwnOrder(id)]);
  return { consultation, order };
}

export async function startConsultation(id: string): Promise<void> {
  await api.post(`/consultations/${id}/start`);
  await refreshConversations();
}

export async function closeConsultation(id: string, summary: string): Promise<void> {
  await api.post(`/consultations/${id}/close`, { summary });
}

export async function cancelConsultation(id: string, reason: string): Promise<void> {
  await api.post(`/orders/${id}/cancel`, { id: newId(), at: new Date().toISOString(), reason });
}
