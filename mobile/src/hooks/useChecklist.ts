import { readChecklist, sameAnswers, type ChecklistReading } from '@home-nursing/domain';
import { useEffect, useRef } from 'react';

import { useNurseId } from '@/src/context/NurseContext';
import { logError } from '@/src/logging/log';
import { recordCare, stepHere } from '@/src/services/care';
import type { VisitView } from '@/src/services/outbox/visitView';

import { useDraft } from './useDraft';

type TypedAnswers = Record<string, unknown>;

export interface ChecklistDraft {
  isLoading: boolean;
  typed: TypedAnswers;
  reading: ChecklistReading;
  setAnswer: (key: string, typed: unknown) => void;
  /** Records a checklist step, unless the record already holds these answers. */
  record: () => Promise<void>;
  /** Why the last keystroke isn't saved on the phone, or null. */
  failure: unknown;
}

/** The checklist as she types it. It joins the record when she moves on, or its screen closes for any reason. */
export function useChecklist({ order, progress, cancelledByOperator }: VisitView): ChecklistDraft {
  const nurseId = useNurseId();
  const { value, isLoading, setValue, failure } = useDraft<TypedAnswers>(order.id, 'checklist');
  const typed = value ?? progress.answers;
  const reading = readChecklist(order.checklist, typed);

  async function record(): Promise<void> {
    const { answers } = reading;
    if (progress.state !== 'in_service' || sameAnswers(order.checklist, answers, progress.answers)) return;
    await recordCare(nurseId, order.id, stepHere({ step: 'checklist', payload: { answers } }));
  }

  const recordUnasked = useRef<() => void>(undefined);
  useEffect(() => {
    // If this fails, the draft still holds the answers.
    recordUnasked.current = () => void record().catch((error: unknown) => logError('checklist not recorded', error));
  });
  useEffect(() => () => recordUnasked.current?.(), []);
  useEffect(() => {
    if (cancelledByOperator && !isLoading) recordUnasked.current?.();
  }, [cancelledByOperator, isLoading]);

  return {
    isLoading,
    typed,
    reading,
    record,
    failure,
    setAnswer: (key, answer) => setValue({ ...typed, [key]: answer }),
  };
}
