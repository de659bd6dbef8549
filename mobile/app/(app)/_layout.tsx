import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { ConversationWatch } from '@/src/components/chat/ConversationWatch';
import { MatchWatch } from '@/src/components/orders/MatchWatch';
import { NurseIdContext } from '@/src/context/NurseContext';
import { ToastScope } from '@/src/context/ToastContext';
import { useObserved } from '@/src/hooks/useObserved';
import { refetchAfresh } from '@/src/services/queryClient';
import { connectRealtime, realtime } from '@/src/services/realtime';
import { session } from '@/src/services/session';

export default function SignedInArea(): ReactElement | null {
  const account = useObserved(session);
  useEffect(() => (account ? connectRealtime(account) : undefined), [account]);
  useEffect(() => realtime.on('nurse:updated', () => void refetchAfresh()), []);
  return (
    account && (
      <NurseIdContext key={account.nurseId} value={account.nurseId}>
        <ToastScope>
          <ConversationWatch />
          <MatchWatch />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
          </Stack>
        </ToastScope>
      </NurseIdContext>
    )
  );
}
