import type { UnreadChat } from '@home-nursing/domain';

import { fetchUnreadChats, UNREAD_KEY } from '@/src/services/chat/messages';

import { useServerData } from './useServerData';

const NONE: UnreadChat[] = [];

export function useUnreadChats(): UnreadChat[] {
  return useServerData(UNREAD_KEY, fetchUnreadChats).data ?? NONE;
}

export function useUnreadCount(orderId: string): number {
  return useUnreadChats().find((chat) => chat.orderId === orderId)?.count ?? 0;
}
