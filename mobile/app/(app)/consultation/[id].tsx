import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConsultationActions } from '@/src/components/consultations/ConsultationActions';
import { ConsultationFacts } from '@/src/components/consultations/ConsultationFacts';
import { EndingButton } from '@/src/components/consultations/EndingButton';
import { LoadStatus, ScreenFrame } from '@/src/components/shared';
import { useConsultation } from '@/src/hooks/useConsultations';
import { words } from '@/src/i18n/words';

export default function ConsultationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useConsultation(id);
  const consultation = detail.data?.consultation;
  return (
    <ScreenFrame
      back
      title={words.conversations.consultation.title}
      footer={consultation && <ConsultationActions consultation={consultation} />}
    >
      <LoadStatus of={detail} />
      {detail.data && <ConsultationFacts {...detail.data} />}
      {consultation?.state === 'waiting' && <EndingButton consultation={consultation} ending="cancel" />}
    </ScreenFrame>
  );
}
