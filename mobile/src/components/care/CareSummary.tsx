import type { ReactElement } from 'react';

import { Card } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { care } from '@/src/i18n/wording/care';
import type { VisitView } from '@/src/services/outbox/visitView';

import { AnswerList } from './AnswerList';

export function CareSummary({ visit: { order, progress, photos } }: { visit: VisitView }): ReactElement {
  return (
    <Card icon="heartbeat" tone="service" label={care.whatWasDone}>
      <AnswerList fields={order.checklist} answers={progress.answers} />
      {photos.length > 0 && <AppText color="secondary">{care.photosTaken(photos.length)}</AppText>}
    </Card>
  );
}
