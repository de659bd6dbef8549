import type { Message } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { EnlargeableImage } from '@/src/components/shared/PictureViewer';
import { AppText } from '@/src/design-system';
import { formatDayAndTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

import { ChatBubble } from './ChatBubble';

const { chat } = words.conversations;

/** A message that the server has, in a chat or in a record. */
export function MessageBubble({ message: { sender, text, attachmentId, sentAt } }: { message: Message }): ReactElement {
  const picture = attachmentId && <EnlargeableImage path={`/api/attachments/${attachmentId}`} label={chat.picture} />;
  return (
    <ChatBubble own={sender === 'nurse'} text={text} picture={picture}>
      <AppText variant="caption" color="secondary">
        {`${chat[sender]} · ${formatDayAndTime(sentAt)}`}
      </AppText>
    </ChatBubble>
  );
}
