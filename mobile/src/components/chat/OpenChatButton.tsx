import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/shared';
import { useUnreadCount } from '@/src/hooks/useUnreadChats';
import { words } from '@/src/i18n/words';

const { chat } = words.conversations;

export function OpenChatButton({
  orderId,
  variant,
}: {
  orderId: string;
  variant: 'primary' | 'secondary';
}): ReactElement {
  const unread = useUnreadCount(orderId);
  const label = unread > 0 ? `${chat.open} · ${chat.unread(unread)}` : chat.open;
  return <Button variant={variant} icon="comments" label={label} onPress={() => router.push(`/chat/${orderId}`)} />;
}
