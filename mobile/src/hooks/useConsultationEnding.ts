import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { cancelConsultation, closeConsultation, refreshConversations } from '@/src/services/consultations';
import { refetchAfresh } from '@/src/services/queryClient';
import { buzz } from '@/src/utils/haptics';

import { useUnsentMessages } from './useChat';
import { useDraft } from './useDraft';

export type Ending = 'close' | 'cancel';

export interface EndingForm {
  text: string;
  setText: (text: string) => void;
  submit: () => void;
  isSubmitting: boolean;
  isTextMissing: boolean;
  /** Closing now would end the chat before her last words had reached the patient. */
  waitsForMessages: boolean;
  failure: unknown;
}

/** What she types stays on the phone until the server has it. */
export function useConsultationEnding(id: string, ending: Ending, onEnded: () => void): EndingForm {
  const draft = useDraft<string>(id, ending);
  const unsent = useUnsentMessages(id);
  const [hasTried, setHasTried] = useState(false);
  const text = draft.value ?? '';

  const request = useMutation({
    mutationFn: () => (ending === 'close' ? closeConsultation : cancelConsultation)(id, text.trim()),
    onSuccess: async () => {
      buzz('success');
      onEnded();
      // Her records and earnings have changed too.
      await refetchAfresh();
      draft.setValue(null);
    },
    onError: () => {
      buzz('error');
      // Only the reply may have been lost.
      void refreshConversations();
    },
  });

  return {
    text,
    setText: (typed) => draft.setValue(typed || null),
    submit: () => {
      setHasTried(true);
      if (text.trim()) request.mutate();
    },
    isSubmitting: request.isPending,
    isTextMissing: hasTried && !text.trim(),
    waitsForMessages: ending === 'close' && unsent.some(({ refusal }) => !refusal),
    failure: request.error ?? draft.failure,
  };
}
