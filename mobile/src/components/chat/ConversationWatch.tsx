import type { Message } from '@home-nursing/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useNurseId } from '@/src/context/NurseContext';
import { words } from '@/src/i18n/words';
import { chatOnScreen, hearMessage } from '@/src/services/chat/messages';
import { onMessageRefused, startSendingMessages } from '@/src/services/chat/unsentMessages';
import { refreshConversations } from '@/src/services/consultations';
import { postNotice } from '@/src/services/push/notifier';
import { realtime } from '@/src/services/realtime';

const ORDER_CHANGES = ['consultation:waiting', 'consultation:close', 'order:updated'] as const;
const { notices } = words.conversations.chat;

/** A notice can show on a locked screen, so it names no patient and quotes nothing. */
function tellUnlessInView(orderId: string, notice: { title: string; body: string }): void {
  const isInView = AppState.currentState === 'active' && chatOnScreen.get() === orderId;
  if (!isInView) postNotice({ ...notice, kind: 'message', path: `/chat/${orderId}` });
}

function receive(message: Message): void {
  if (hearMessage(message) && message.sender === 'patient') tellUnlessInView(message.orderId, notices.arrived);
}

/** Keeps her chats going on every screen: sends what waits, and tells of a message that arrives or is refused. */
export function ConversationWatch(): null {
  const nurseId = useNurseId();
  useEffect(() => {
    const subscriptions = [
      startSendingMessages(),
      onMessageRefused((orderId) => tellUnlessInView(orderId, notices.refused)),
      realtime.on('message:new', receive),
      ...ORDER_CHANGES.map((event) => realtime.on(event, () => void refreshConversations())),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [nurseId]);
  return null;
}
