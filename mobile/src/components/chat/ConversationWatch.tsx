import { useEffect } from 'react';

import { showToast } from '@/src/components/shared';
import { useNurseId } from '@/src/context/NurseContext';
import { words } from '@/src/i18n/words';
import { chatOnScreen, hearMessage } from '@/src/services/chat/messages';
import { startSendingMessages } from '@/src/services/chat/unsentMessages';
import { refreshConversations } from '@/src/services/consultations';
import { realtime } from '@/src/services/realtime';
import { buzz } from '@/src/utils/haptics';

const ORDER_CHANGES = ['consultation:waiting', 'consultation:close', 'order:updated'] as const;

/** Keeps her chats going on every screen: sends what waits, and tells of a new message without naming the patient. */
export function ConversationWatch(): null {
  const nurseId = useNurseId();
  useEffect(() => {
    const subscriptions = [
      startSendingMessages(),
      ...ORDER_CHANGES.map((event) => realtime.on(event, () => void refreshConversations())),
      realtime.on('message:new', (message) => {
        if (!hearMessage(message) || message.sender === 'nurse' || chatOnScreen.get() === message.orderId) return;
        buzz('success');
        showToast(words.conversations.chat.notice);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [nurseId]);
  return null;
}
