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
      scroll={false}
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
      <Column style={{ paddingHorizontal: gaps.gutter }}>
        <LoadStatus of={history} />
        {history.data && lines.length === 0 && <Placeholder icon="comments" title={chat.empty} help={chat.emptyHelp} />}
      </Column>
      {lines.length > 0 && <MessageList lines={lines} />}
    </ScreenFrame>
  );
}
