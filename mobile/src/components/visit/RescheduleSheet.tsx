import { useState, type ReactElement } from 'react';

import { CheckRow, DateInput } from '@/src/components/form';
import { Button, Notice, Sheet } from '@/src/components/shared';
import { useNurseId } from '@/src/context/NurseContext';
import { useShowToast } from '@/src/context/ToastContext';
import { useRecorder } from '@/src/hooks/useRecorder';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { stepHere } from '@/src/services/care';
import type { VisitView } from '@/src/services/outbox/visitView';
import { gotNoReply, refusalOf } from '@/src/services/requestFailure';
import { rescheduleVisit } from '@/src/services/reschedule';

import { NoteForm } from './NoteForm';

const { reschedule } = words.visit;

class TimeHasPassed extends Error {}

function describe(error: unknown): string {
  if (error instanceof TimeHasPassed) return reschedule.past;
  if (refusalOf(error)?.code === 'overlap') return reschedule.clash;
  return gotNoReply(error) ? reschedule.offline : describeFailure(error);
}

export function RescheduleSheet({ visit, onClose }: { visit: VisitView; onClose: () => void }): ReactElement {
  const showToast = useShowToast();
  const { order, progress } = visit;
  const nurseId = useNurseId();
  const { isBusy, problem, attempt } = useRecorder(order.id);
  const [hasNewTime, setHasNewTime] = useState(false);
  const [time, setTime] = useState(() => new Date(order.requestedAt));

  async function moveVisit(): Promise<void> {
    if (time.getTime() <= Date.now()) throw new TimeHasPassed();
    await rescheduleVisit(nurseId, order.id, time);
  }

  function finish(): void {
    showToast(words.common.saved);
    onClose();
  }

  const timeFields = (
    <>
      <DateInput mode="date" label={reschedule.date} value={time} onChange={setTime} />
      <DateInput mode="time" label={reschedule.time} value={time} onChange={setTime} />
    </>
  );

  // Once the patient has confirmed, the contact step is over and only the time can change.
  return (
    <Sheet title={reschedule.open} onClose={onClose}>
      {progress.state === 'accepted' ? (
        <NoteForm
          orderId={order.id}
          draftName="reschedule-note"
          presets={reschedule.presets}
          submitLabel={reschedule.save}
          describe={describe}
          onDone={finish}
          onSubmit={async (note, record) => {
            if (hasNewTime) await moveVisit();
            await record(stepHere({ step: 'contact', payload: { outcome: 'reschedule', note } }));
          }}
        >
          <CheckRow label={reschedule.hasNewTime} checked={hasNewTime} onChange={setHasNewTime} />
          {hasNewTime && timeFields}
        </NoteForm>
      ) : (
        <>
          {timeFields}
          {problem && <Notice tone="danger" text={problem} />}
          <Button
            large
            label={reschedule.save}
            busy={isBusy}
            onPress={() => attempt(() => moveVisit().then(finish), describe)}
          />
        </>
      )}
    </Sheet>
  );
}
