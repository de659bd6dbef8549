import { LIMITS } from '@home-nursing/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, TextBox } from '@/src/components/form';
import { Button, Notice } from '@/src/components/shared';
import { Inline, sizes } from '@/src/design-system';
import { useDraft } from '@/src/hooks/useDraft';
import { useRecorder, type Recorder } from '@/src/hooks/useRecorder';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';

interface NoteFormProps {
  orderId: string;
  /** What she typed is kept under this name until it is recorded. */
  draftName: string;
  label?: string;
  presets: string[];
  submitLabel: string;
  isFinal?: boolean;
  onSubmit: (note: string, record: Recorder['record']) => Promise<void>;
  describe?: (error: unknown) => string;
  onDone: () => void;
  children?: ReactNode;
}

/** A required note, with presets so that a gloved hand needn't type. */
export function NoteForm(props: NoteFormProps): ReactElement {
  const { orderId, draftName, label = words.visit.note, presets, submitLabel, isFinal, children } = props;
  const draft = useDraft<string>(orderId, draftName);
  const { isBusy, problem, attempt, record } = useRecorder(orderId);
  const [wasTried, setTried] = useState(false);
  const note = draft.value?.trim() ?? '';

  function submit(): void {
    setTried(true);
    if (!note) return;
    attempt(async () => {
      await props.onSubmit(note, record);
      draft.setValue(null);
      props.onDone();
    }, props.describe);
  }

  const failure = problem ?? (draft.failure ? describeFailure(draft.failure) : null);
  return (
    <>
      <Inline wrap gap="sm" role="radiogroup" aria-label={words.visit.commonReasons}>
        {presets.map((preset) => (
          <Chip key={preset} label={preset} selected={note === preset} onPress={() => draft.setValue(preset)} />
        ))}
      </Inline>
      <TextBox
        multiline
        style={styles.note}
        label={label}
        value={draft.value ?? ''}
        onChangeText={draft.setValue}
        maxLength={LIMITS.noteLength}
        error={wasTried && !note ? words.visit.noteRequired : undefined}
      />
      {children}
      {failure && <Notice tone="danger" text={failure} />}
      <Button large variant={isFinal ? 'danger' : 'primary'} label={submitLabel} busy={isBusy} onPress={submit} />
    </>
  );
}

// Low enough to leave the button in view on a small phone.
const styles = StyleSheet.create({ note: { minHeight: sizes.target } });
