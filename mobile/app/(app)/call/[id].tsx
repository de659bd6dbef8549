import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CallActions } from '@/src/components/calls/CallActions';
import { CallFace } from '@/src/components/calls/CallFace';
import { isUnderWay } from '@/src/components/calls/callStatus';
import { ScreenFrame } from '@/src/components/shared';
import { useCall } from '@/src/hooks/useCall';
import { useContactedOrder } from '@/src/hooks/useConsultations';
import { words } from '@/src/i18n/words';

export default function CallScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useContactedOrder(id);
  const call = useCall(id);
  return (
    <ScreenFrame
      title={words.conversations.call.title}
      subtitle={order?.itemName}
      back={!isUnderWay(call.state)}
      footer={<CallActions orderId={id} {...call} />}
    >
      <CallFace patientName={order?.patientName} state={call.state} />
    </ScreenFrame>
  );
}
