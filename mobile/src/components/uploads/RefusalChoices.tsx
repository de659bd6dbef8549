import { LIMITS } from '@home-nursing/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { TextBox } from '@/src/components/form';
import { Button, Notice, Sheet } from '@/src/components/shared';
import { AppText, Column } from '@/src/design-system';
import { useCorrection } from '@/src/hooks/useCorrection';
import { uploads } from '@/src/i18n/wording/uploads';
import type { WaitingItem } from '@/src/services/outbox/visitView';

import { describeRefusal } from './describeUpload';
import { remediesFor, type Remedy } from './remedies';

export function RefusalChoices({ orderId, refused }: { orderId: string; refused: WaitingItem }): ReactElement {
  const { correct, problem } = useCorrection(orderId, refused.item.id);
  const [chosen, setChosen] = useState<Remedy | null>(null);
  const [note, setNote] = useState('');
  const [lacksNote, setLacksNote] = useState(false);

  async function confirm({ action, reopensVisit }: Remedy): Promise<void> {
    const isMissing = action === 'override' && !note.trim();
    setLacksNote(isMissing);
    if (isMissing) return;
    const reason = refused.refusal ? describeRefusal(refused.refusal) : uploads.status.refused;
    const isSaved = await correct({ action, note: (note.trim() || reason).slice(0, LIMITS.noteLength) });
    setChosen(null);
    if (isSaved && reopensVisit) router.dismissTo(`/visit/${orderId}`);
  }

  return (
    <Column gap="sm">
      {problem && <Notice tone="danger" text={problem} />}
      {remediesFor(refused).map((remedy, index) => (
        <Button
          key={remedy.action}
          label={remedy.title}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => setChosen(remedy)}
        />
      ))}
      <Button label={uploads.tryAgain} variant="plain" onPress={() => void correct({ action: 'retry' })} />
      {chosen && (
        <Sheet title={chosen.title} onClose={() => setChosen(null)}>
          <AppText color="secondary">{chosen.help}</AppText>
          <TextBox
            label={uploads.note}
            value={note}
            onChangeText={setNote}
            maxLength={LIMITS.noteLength}
            error={lacksNote && !note.trim() ? uploads.noteRequired : undefined}
            multiline
          />
          <Button large label={chosen.confirm} onPress={() => void confirm(chosen)} />
        </Sheet>
      )}
    </Column>
  );
}
