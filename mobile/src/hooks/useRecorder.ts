import { useRef, useState } from 'react';

import { useNurseId } from '@/src/context/NurseContext';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import { CareRefusal, recordCare } from '@/src/services/care';
import type { VisitEntry } from '@/src/services/outbox/recorder';
import { announceSaved } from '@/src/services/savedStep';
import { buzz } from '@/src/utils/haptics';

/** Most saves are over sooner, and drawing a spinner first would only hold them up. */
const BUSY_AFTER_MS = 200;

export interface Recorder {
  isBusy: boolean;
  /** Why the last try saved nothing. */
  problem: string | null;
  /** Runs one action at a time, and drops a tap that comes meanwhile. */
  attempt: (action: () => Promise<unknown>, describe?: (error: unknown) => string) => void;
  /** For use inside `attempt`. Rejects unless the entry is on the phone. */
  record: (entry: VisitEntry) => Promise<void>;
}

export function useRecorder(orderId: string): Recorder {
  const nurseId = useNurseId();
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  return {
    isBusy,
    problem,
    attempt: (action, describe = describeFailure) => {
      if (running.current) return;
      running.current = true;
      const slow = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
      setProblem(null);
      void action()
        .catch((error: unknown) => {
          buzz('error');
          setProblem(error instanceof CareRefusal ? words.visit.movedOn : describe(error));
        })
        .finally(() => {
          clearTimeout(slow);
          running.current = false;
          setBusy(false);
        });
    },
    record: async (entry) => {
      await recordCare(nurseId, orderId, entry);
      if (entry.type === 'step') announceSaved(entry.step);
      else buzz('success');
    },
  };
}
