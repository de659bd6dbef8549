import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { Button, Notice, ScreenFrame, Sheet, showToast } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import type { Edits } from '@/src/hooks/useEdits';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { buzz } from '@/src/utils/haptics';

const { common } = words;

interface EditingFrameProps {
  title: string;
  isLoaded: boolean;
  edits: Pick<Edits<unknown>, 'isUnsaved' | 'settle'>;
  /** Shows the fields' own errors, and says whether there are none. */
  check?: () => boolean;
  save: () => Promise<unknown>;
  /** While she sets up her account, saving leads on. */
  onward?: { label: string; go: () => void };
  children: ReactNode;
}

/** A screen with Save in its bar. A failed save keeps her changes, and leaving them unsaved asks first. */
export function EditingFrame(props: EditingFrameProps): ReactElement {
  const { title, isLoaded, edits, check, save, onward, children } = props;
  const navigation = useNavigation();
  const [question, setQuestion] = useState<{ leave: () => void }>();
  const isMovingOn = useRef(false);
  usePreventRemove(edits.isUnsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isMovingOn.current) leave();
    else setQuestion({ leave });
  });

  const saving = useMutation({ mutationFn: save, onError: () => buzz('error') });
  function submit(): void {
    if (check && !check()) return buzz('error');
    saving.mutate(undefined, {
      onSuccess: () => {
        buzz('success');
        edits.settle();
        isMovingOn.current = Boolean(onward);
        if (onward) onward.go();
        else showToast(common.saved);
      },
    });
  }

  const stay = (): void => setQuestion(undefined);
  const footer = (
    <>
      {saving.isError && <Notice tone="danger" text={describeFailure(saving.error)} />}
      <Button large label={onward?.label ?? common.save} busy={saving.isPending} onPress={submit} />
    </>
  );
  return (
    <ScreenFrame back title={title} footer={isLoaded && footer}>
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
