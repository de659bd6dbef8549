import { readChecklist } from '@home-nursing/domain';
import { router, Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { SigningScreen } from '@/src/components/care/SigningScreen';
import { useVisit } from '@/src/hooks/useVisit';
import { isPhoneHandedOver } from '@/src/services/handOver';

// On iOS, a stroke to the right would otherwise swipe the screen away.
const NO_SWIPE_BACK = { gestureEnabled: false };

function handOver(): () => void {
  isPhoneHandedOver.set(true);
  return () => isPhoneHandedOver.set(false);
}

export default function SignRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { visit, isLoading } = useVisit(id);
  const canSign =
    visit?.progress.state === 'in_service' &&
    !visit.progress.cannotFinish &&
    readChecklist(visit.order.checklist, visit.progress.answers).missingKeys.length === 0;

  useFocusEffect(handOver);
  // Once it has ended, or if it isn't ready, the visit's own screen says what comes next.
  useFocusEffect(
    useCallback(() => {
      if (!isLoading && !canSign) router.dismissTo(`/visit/${id}`);
    }, [isLoading, canSign, id]),
  );

  return (
    <>
      <Stack.Screen options={NO_SWIPE_BACK} />
      {canSign && <SigningScreen visit={visit} />}
    </>
  );
}
