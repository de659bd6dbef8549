import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow } from '@/src/components/shared';
import { uploads } from '@/src/i18n/wording/uploads';
import type { Unsent } from '@/src/services/chat/unsentMessages';

const PREVIEW_LENGTH = 60;

function preview(text: string): string {
  const characters = [...text];
  return characters.length > PREVIEW_LENGTH ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…` : text;
}

/** A link to each chat with unsent messages. For an order that has ended, it may be the only way there. */
export function UnsentChats({ messages }: { messages: readonly Unsent[] }): ReactElement[] {
  return [...new Set(messages.map(({ orderId }) => orderId))].map((orderId) => {
    const inChat = messages.filter((message) => message.orderId === orderId);
    const refused = inChat.filter(({ refusal }) => refusal);
    const [first] = refused.length > 0 ? refused : inChat;
    return (
      <LinkRow
        key={orderId}
        icon="comments"
        tone={refused.length > 0 ? 'danger' : 'warning'}
        title={refused.length > 0 ? uploads.messagesRefused(refused.length) : uploads.messagesWaiting(inChat.length)}
        detail={preview(first?.text ?? uploads.item.photo)}
        onPress={() => router.navigate(`/chat/${orderId}`)}
      />
    );
  });
}
