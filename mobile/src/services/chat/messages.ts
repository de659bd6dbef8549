import { mergeMessages, readMessagesAfter, type Message, type Page, type UnreadChat } from '@home-nursing/domain';

import { api } from '@/src/services/api';
import { queryClient, refetchAfresh } from '@/src/services/queryClient';
import { session } from '@/src/services/session';
import { createObservable, type Observable } from '@/src/utils/observable';

export const messagesKey = (orderId: string): string[] => ['messages', orderId];
export const UNREAD_KEY = ['unread-chats'];

/** The order whose chat is in front, which needs no notice of a new message. */
export const chatOnScreen = createObservable<string | null>(null);

const heard = createObservable<readonly Message[]>([]);
session.subscribe(() => heard.set([]));

/**
 * Messages that came by socket. They are kept apart from the fetched ones, because one that is heard live says
 * nothing of those missed before it, and so is no place to catch up from.
 */
export const heardMessages: Observable<readonly Message[]> = heard;

/** False if it has been heard before. */
export function hearMessage(message: Message): boolean {
  const { orderId, sequence } = message;
  if (heard.get().some((known) => known.sequence === sequence)) return false;
  heard.set([...heard.get(), message]);
  void refetchAfresh(messagesKey(orderId));
  if (message.sender === 'patient') void refetchAfresh(UNREAD_KEY);
  return true;
}

/** Gives the whole chat, and asks the server only for what follows the last fetch. */
export async function fetchMessages(orderId: string): Promise<Message[]> {
  const known = queryClient.getQueryData<Message[]>(messagesKey(orderId)) ?? [];
  const readPage = (after?: string): Promise<Page<Message>> =>
    api.get(`/orders/${orderId}/messages`, { params: { after } });
  return mergeMessages(known, await readMessagesAfter(readPage, known.at(-1)?.id));
}

export async function fetchUnreadChats(): Promise<UnreadChat[]> {
  return (await api.get<Page<UnreadChat>>('/messages/unread')).items;
}

export async function markRead(orderId: string, sequence: number): Promise<void> {
  await api.post(`/orders/${orderId}/messages/read`, { sequence });
  await refetchAfresh(UNREAD_KEY);
}
