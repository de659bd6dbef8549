import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Notice, Sheet } from '@/src/components/shared';
import { useNurseId } from '@/src/context/NurseContext';
import { useShowToast } from '@/src/context/ToastContext';
import { AppText } from '@/src/design-system';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { signOutOfPhone } from '@/src/services/account';
import { countUnsent } from '@/src/services/outbox/phoneOutbox';

const wording = words.account.signOut;

export function SignOutButton(): ReactElement {
  const showToast = useShowToast();
  const onError = (error: unknown): void => showToast(describeFailure(error), { tone: 'danger' });
  const nurseId = useNurseId();
  const { data: unsent, mutate: ask, reset: stay } = useMutation({ mutationFn: () => countUnsent(nurseId), onError });
  const leaving = useMutation({ mutationFn: signOutOfPhone, onError });
  function review(): void {
    stay();
    router.push('/uploads');
  }
  return (
    <>
      <Button variant="secondary" icon="sign-out" label={wording.action} onPress={() => ask()} />
      {unsent && (
        <Sheet title={wording.title} onClose={stay}>
          {unsent.items > 0 && (
            <Notice tone="warning" text={wording.unsent(unsent.items)}>
              <Button variant="plain" label={words.uploads.review} onPress={review} />
            </Notice>
          )}
          {unsent.visitUnderWay && <Notice tone="warning" text={wording.underWay} />}
          <AppText>{unsent.items > 0 || unsent.visitUnderWay ? wording.kept : wording.help}</AppText>
          <Button variant="secondary" label={wording.stay} onPress={stay} />
          <Button variant="danger" label={wording.action} busy={leaving.isPending} onPress={() => leaving.mutate()} />
        </Sheet>
      )}
    </>
  );
}
