import { LIMITS } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { TextBox } from '@/src/components/form';
import { Button, Notice, Sheet } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { useConsultationEnding, type Ending } from '@/src/hooks/useConsultationEnding';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { refusalOf } from '@/src/services/requestFailure';

const { consultation } = words.conversations;

interface EndingSheetProps {
  id: string;
  ending: Ending;
  onEnded: () => void;
  onDismiss: () => void;
}

/** Asks for the summary that closes a consultation, or the reason that cancels it. */
export function EndingSheet({ id, ending, onEnded, onDismiss }: EndingSheetProps): ReactElement {
  const wording = consultation.ending[ending];
  const { text, setText, submit, isSubmitting, isTextMissing, waitsForMessages, failure } = useConsultationEnding(
    id,
    ending,
    onEnded,
  );
  const problem = refusalOf(failure)?.code === 'out_of_order' ? wording.tooLate : describeFailure(failure);

  return (
    <Sheet title={wording.title} onClose={onDismiss}>
      <AppText color="secondary">{wording.help}</AppText>
      <TextBox
        multiline
        label={wording.field}
        placeholder={wording.hint}
        maxLength={LIMITS.noteLength}
        value={text}
        onChangeText={setText}
        error={isTextMissing ? wording.missing : undefined}
      />
      {waitsForMessages && <Notice tone="warning" text={consultation.unsentFirst} />}
      {failure ? <Notice tone="danger" text={problem} /> : null}
      <Button
        large
        variant={ending === 'cancel' ? 'danger' : 'primary'}
        label={wording.confirm}
        busy={isSubmitting}
        disabled={waitsForMessages}
        onPress={submit}
      />
    </Sheet>
  );
}
