import { formatYuan, type Consultation } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';

import { Button } from '@/src/components/shared';
import { useShowToast } from '@/src/context/ToastContext';
import type { Ending } from '@/src/hooks/useConsultationEnding';
import { words } from '@/src/i18n/words';

import { EndingSheet } from './EndingSheet';

const wording = words.conversations.consultation;

interface EndingButtonProps {
  consultation: Consultation;
  ending: Ending;
}

export function EndingButton({ consultation: { id, feeCents }, ending }: EndingButtonProps): ReactElement {
  const showToast = useShowToast();
  const [isAsking, setAsking] = useState(false);
  const isClosing = ending === 'close';
  return (
    <>
      <Button
        variant={isClosing ? 'secondary' : 'plain'}
        icon={isClosing ? 'check' : 'ban'}
        label={wording.ending[ending].title}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <EndingSheet
          id={id}
          ending={ending}
          onDismiss={() => setAsking(false)}
          onEnded={() => showToast(isClosing ? wording.closed(formatYuan(feeCents)) : wording.cancelled)}
        />
      )}
    </>
  );
}
