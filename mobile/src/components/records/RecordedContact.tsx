import { formatCallLength, type CallLog, type ServiceRecord } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { MessageBubble } from '@/src/components/chat/MessageBubble';
import { Card, FactRow } from '@/src/components/shared';
import { formatDayAndTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';

const wording = words.records.detail;

function describeCall({ channel, connectedAt, endedAt }: CallLog): string {
  if (channel === 'masked_number') return wording.call.masked;
  if (!connectedAt) return wording.call.unconnected;
  if (!endedAt) return wording.call.connected;
  return `${wording.call.connected} · ${formatCallLength(Date.parse(endedAt) - Date.parse(connectedAt))}`;
}

export function RecordedContact({ record: { calls, messages } }: { record: ServiceRecord }): ReactElement {
  return (
    <>
      {calls.length > 0 && (
        <Card icon="phone" label={wording.calls}>
          {calls.map((call) => (
            <FactRow key={call.id} label={formatDayAndTime(call.startedAt)} value={describeCall(call)} />
          ))}
        </Card>
      )}
      {messages.length > 0 && (
        <Card icon="comments" label={wording.messages}>
          {messages.map((message) => (
            <MessageBubble key={message.id} message={message} />
          ))}
        </Card>
      )}
    </>
  );
}
