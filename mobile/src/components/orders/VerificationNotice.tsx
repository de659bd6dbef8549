import type { Nurse } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { Notice } from '@/src/components/shared';
import { words } from '@/src/i18n/words';

export function VerificationNotice({ nurse }: { nurse: Nurse | undefined }): ReactElement | null {
  if (!nurse || nurse.verification === 'verified') return null;
  const tone = nurse.verification === 'pending' ? 'warning' : 'danger';
  return <Notice tone={tone} text={words.hall.verification[nurse.verification]} />;
}
