import { mergeMessages, type Message } from '@home-nursing/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';

import { onCatchUp } from '@/src/services/connection';
import { chatOnScreen, fetchMessages, heardMessages, markRead, messagesKey } from '@/src/services/chat/messages';
import { unsentMessages, type Unsent } from '@/src/services/chat/unsentMessages';

import { useObserved } from './useObserved';
import { useServerData, type ServerData } from './useServerData';

export interface Chat {
  history: ServerData<Message[]>;
  /** Oldest first: what the server has, and then what still waits on the phone. */
  lines: (Message | Unsent)[];
}

export function useUnsentMessages(orderId: string): Unsent[] {
  const unsent = useObserved(unsentMessages);
  return useMemo(() => unsent.filter((message) => message.orderId === orderId), [unsent, orderId]);
}

/** An order's chat. While its screen is in front, what the patient writes counts as read. */
export function useChat(orderId: string): Chat {
  const history = useServerData(messagesKey(orderId), () => fetchMessages(orderId));
  const heard = useObserved(heardMessages);
  const unsent = useUnsentMessages(orderId);

  const sent = useMemo(
    () =>
      mergeMessages(
        history.data ?? [],
        heard.filter((message) => message.orderId === orderId),
      ),
    [history.data, heard, orderId],
  );
  const lines = useMemo(
    () => [...sent, ...unsent.filter(({ id }) => !sent.some((message) => message.id === id))],
    [sent, unsent],
  );

  const readUpTo = history.data?.findLast(({ sender }) => sender === 'patient')?.sequence;
  useFocusEffect(
    useCallback(() => {
      function report(): void {
        // A failure leaves the badge on until the next catch-up.
        if (readUpTo && AppState.currentState !== 'background') markRead(orderId, readUpTo).catch(() => undefined);
      }
      chatOnScreen.set(orderId);
      report();
      const stopReporting = onCatchUp(report);
      return () => {
        stopReporting();
        if (chatOnScreen.get() === orderId) chatOnScreen.set(null);
      };
    }, [orderId, readUpTo]),
  );

  return { history, lines };
}
