import type { ServiceRecord } from '@home-nursing/domain';
import { useLocalSearchParams } from 'expo-router';
import { MessageBubble } from '@/src/components/chat/MessageBubble';
import { ScreenFrame } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { useServerData } from '@/src/hooks/useServerData';
import { api } from '@/src/services/api';

export default function Scratch() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data } = useServerData(['record', id], () => api.get<ServiceRecord>(`/records/${id}`));
  return (
    <ScreenFrame back title="Record">
      <AppText>{data?.consultation?.summary}</AppText>
      {data?.messages.map((m) => (
        <MessageBubble key={m.id} message={m} />
      ))}
    </ScreenFrame>
  );
}
