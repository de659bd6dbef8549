import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CallActions } from '@/src/components/calls/CallActions';
import { CallFace } from '@/src/components/calls/CallFace';
import { isUnderWay } from '@/src/components/calls/callStatus';
import { ScreenFrame } from '@/src/components/shared';
import { useShowToast } from '@/src/context/ToastContext';
import { useCall } from '@/src/hooks/useCall';
import { useContactedOrder } from '@/src/hooks/useConsultations';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { words } from '@/src/i18n/words';

const wording = words.conversations.call;

export default function CallScreen(): ReactElement {
  const showToast = useShowToast();
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useContactedOrder(id);
  const call = useCall(id);
  // Leaving hangs up, and a phone at her ear is easily swiped.
  useLeaveGuard(isUnderWay(call.state), () => showToast(wording.hangUpFirst, { tone: 'warning' }));
  return (
    <ScreenFrame
      title={wording.title}
      subtitle={order?.itemName}
      back={!isUnderWay(call.state)}
      footer={<CallActions orderId={id} {...call} />}
    >
      <CallFace patientName={order?.patientName} state={call.state} />
    </ScreenFrame>
  );
}
