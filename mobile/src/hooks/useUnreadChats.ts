import type { UnreadChat } from '@home-nursing/domain';

import { fetchUnreadChats, UNREAD_KEY } from '@/src/services/chat/messages';

import { useServerData } from './useServerData';

const NONE: UnreadChat[] = [];

export function useUnreadChats(): UnreadChat[] {
  return useServerData(UNREAD_KEY, fetchUnreadChats).data ?? NONE;
}

/** Adds up the unread messages in the chats that pass a test. */
export function useUnreadCounter(): (counts: (chat: UnreadChat) => boolean) => number {
  const chats = useUnreadChats();
  return (counts) => chats.filter(counts).reduce((sum, { count }) => sum + count, 0);
}

export function useUnreadCount(orderId: string): number {
  return useUnreadCounter()((chat) => chat.orderId === orderId);
}
