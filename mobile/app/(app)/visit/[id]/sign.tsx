import { readChecklist } from '@home-nursing/domain';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { SigningScreen } from '@/src/components/care/SigningScreen';
import { useVisit } from '@/src/hooks/useVisit';

export default function SignRoute(): ReactElement | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { visit, isLoading } = useVisit(id);
  const canSign =
    visit?.progress.state === 'in_service' &&
    readChecklist(visit.order.checklist, visit.progress.answers).missingKeys.length === 0;

  // Once it is completed, or if it isn't ready, the visit's own screen says what comes next.
  useFocusEffect(
    useCallback(() => {
      if (!isLoading && !canSign) router.dismissTo(`/visit/${id}`);
    }, [isLoading, canSign, id]),
  );

  return canSign ? <SigningScreen visit={visit} /> : null;
}
