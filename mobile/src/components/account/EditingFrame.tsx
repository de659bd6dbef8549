import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, Notice, ScreenFrame, Sheet } from '@/src/components/shared';
import { useShowToast } from '@/src/context/ToastContext';
import { AppText } from '@/src/design-system';
import type { Edits } from '@/src/hooks/useEdits';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { buzz } from '@/src/utils/haptics';

import { SETUP_LENGTH, type SetupStep } from './setup';

const { account, common } = words;

interface EditingFrameProps {
  title: string;
  isLoaded: boolean;
  edits: Pick<Edits<unknown>, 'changes' | 'isUnsaved' | 'settle'>;
  /** Why these settings would bring no orders. It doesn't stop her saving them. */
  warning?: string;
  /** Shows the fields' own errors, and says whether there are none. */
  check?: () => boolean;
  save: () => Promise<unknown>;
  /** While she sets up her account, saving leads on. */
  setup?: SetupStep;
  children: ReactNode;
}

/** A screen with Save in its bar. A failed save keeps her changes, and leaving them unsaved asks first. */
export function EditingFrame(props: EditingFrameProps): ReactElement {
  const showToast = useShowToast();
  const { title, isLoaded, edits, warning, check, save, setup, children } = props;
  const [question, setQuestion] = useState<{ leave: () => void }>();
  // Setup moves on before the screen has rendered again, while the saved changes still count as unsaved.
  const savedChanges = useRef<unknown>(null);
  useLeaveGuard(edits.isUnsaved, (leave) => {
    if (savedChanges.current === edits.changes) leave();
    else setQuestion({ leave });
  });

  const saving = useMutation({ mutationFn: save, onError: () => buzz('error') });
  function submit(): void {
    if (check && !check()) return buzz('error');
    Keyboard.dismiss();
    saving.mutate(undefined, {
      onSuccess: () => {
        buzz('success');
        edits.settle();
        savedChanges.current = edits.changes;
        if (setup) setup.goOn();
        else showToast(common.saved);
      },
    });
  }

  const stay = (): void => setQuestion(undefined);
  const footer = (
    <>
      {saving.isError ? (
        <Notice tone="danger" text={account.notSaved(describeFailure(saving.error))} />
      ) : (
        warning && <Notice tone="warning" text={warning} />
      )}
      <Button large label={setup?.label ?? common.save} busy={saving.isPending} onPress={submit} />
    </>
  );
  return (
    <ScreenFrame
      back={setup?.position !== 1}
      title={title}
      subtitle={setup && account.setup.step(setup.position, SETUP_LENGTH)}
      footer={isLoaded && footer}
    >
      {children}
      {question && (
        <Sheet title={common.discardTitle} onClose={stay}>
          <AppText>{common.discardHelp}</AppText>
          <Button label={common.keepEditing} onPress={stay} />
          <Button
            variant="danger"
            label={common.discard}
            onPress={() => {
              stay();
              question.leave();
            }}
          />
        </Sheet>
      )}
    </ScreenFrame>
  );
}
