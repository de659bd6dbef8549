import { useState } from 'react';

import { useNurseId } from '@/src/context/NurseContext';
import { describeFailure } from '@/src/i18n/failures';
import type { Correction } from '@/src/services/outbox/corrections';
import { correctUpload } from '@/src/services/outbox/phoneOutbox';
import { buzz } from '@/src/utils/haptics';

export interface Correcting {
  /** Gives whether the phone saved the correction. */
  correct: (how: Correction) => Promise<boolean>;
  problem: string | null;
}

export function useCorrection(orderId: string, itemId: string): Correcting {
  const nurseId = useNurseId();
  const [problem, setProblem] = useState<string | null>(null);

  async function correct(how: Correction): Promise<boolean> {
    try {
      await correctUpload(nurseId, orderId, itemId, how);
      setProblem(null);
      buzz('success');
      return true;
    } catch (error) {
      buzz('error');
      setProblem(describeFailure(error));
      return false;
    }
  }
  return { correct, problem };
}
