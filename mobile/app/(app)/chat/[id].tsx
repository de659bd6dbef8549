import { isFinished } from '@home-nursing/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageComposer } from '@/src/components/chat/MessageComposer';
import { MessageList } from '@/src/components/chat/MessageList';
import { Button, LoadStatus, Notice, Placeholder, ScreenFrame } from '@/src/components/shared';
import { Column, gaps } from '@/src/design-system';
import { useChat } from '@/src/hooks/useChat';
import { useContactedOrder, useStartOnOpening } from '@/src/hooks/useConsultations';
import { words } from '@/src/i18n/words';

const { chat, call } = words.conversations;

export default function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useContactedOrder(id);
  const { history, lines } = useChat(id);
  const hasEnded = order !== undefined && isFinished(order.state);
  useStartOnOpening(order);

  return (
    <ScreenFrame
      back
      scroll={lines.length === 0}
      title={order?.patientName ?? chat.title}
      subtitle={order?.itemName}
      action={
        order &&
        !hasEnded && (
          <Button
            iconOnly
            variant="secondary"
            icon="phone"
            label={call.start}
            onPress={() => router.push(`/call/${id}`)}
          />
        )
      }
      footer={hasEnded ? <Notice tone="neutral" text={chat.ended} /> : <MessageComposer orderId={id} />}
    >
      {lines.length > 0 ? (
        <>
          <Column style={{ paddingHorizontal: gaps.gutter }}>
            {/* With something to show, a history that can't be loaded takes a banner and not the screen. */}
            <LoadStatus of={{ ...history, data: lines }} />
          </Column>
          <MessageList lines={lines} />
        </>
      ) : (
        <>
          <LoadStatus of={history} />
          {history.data && (
            <Placeholder icon="comments" title={chat.empty} help={hasEnded ? undefined : chat.emptyHelp} />
          )}
        </>
      )}
    </ScreenFrame>
  );
}
