import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/src/components/shared';
import { useUnreadCount } from '@/src/hooks/useUnreadChats';
import { words } from '@/src/i18n/words';

const { chat } = words.conversations;

interface OpenChatButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'large' | 'fill'> {
  orderId: string;
}

export function OpenChatButton({ orderId, ...look }: OpenChatButtonProps): ReactElement {
  const label = chat.withUnread(chat.open, useUnreadCount(orderId));
  return <Button {...look} icon="comments" label={label} onPress={() => router.push(`/chat/${orderId}`)} />;
}
