import { formatYuan } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Button, Card, ScreenFrame, STATE_TONES } from '@/src/components/shared';
import { UploadSummary } from '@/src/components/uploads/UploadSummary';
import { AppText, Inline } from '@/src/design-system';
import { words } from '@/src/i18n/words';
import type { VisitView } from '@/src/services/outbox/visitView';

import { HelpAction } from './HelpAction';
import { VisitTimeline } from './VisitTimeline';

const { outcome } = words.visit;

function headlineOf({ order, progress, cancelledByOperator }: VisitView): { title: string; detail?: string | null } {
  if (cancelledByOperator) return { title: outcome.byOperator, detail: order.cancelReason };
  if (progress.state === 'cancelled') return { title: outcome.cancelled };
  if (progress.state === 'completed') return { title: outcome.completed };
  return { title: outcome.cannotFinish, detail: outcome.operatorDecides };
}

/** A visit that has no step left: completed, cancelled or given up. */
export function VisitOutcome({ visit }: { visit: VisitView }): ReactElement {
  const { order, progress, earning, finished } = visit;
  const { title, detail } = headlineOf(visit);
  const isCompleted = progress.state === 'completed' && !visit.cancelledByOperator;
  return (
    <ScreenFrame
      back
      title={order.patientName}
      subtitle={order.itemName}
      // She may have given up because she is in danger.
      action={!finished && <HelpAction callsOnly orderId={order.id} />}
      footer={<Button large label={outcome.done} onPress={() => router.dismissTo('/visits')} />}
    >
      <Card edge tone={isCompleted ? 'success' : 'danger'}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {detail ? <AppText color="secondary">{detail}</AppText> : null}
      </Card>
      {(isCompleted || earning) && (
        <Card icon="money" tone="success" label={outcome.earning}>
          <Inline wrap justify="space-between">
            <AppText variant="display" color="money">
              {formatYuan(earning?.amountCents ?? order.feeCents)}
            </AppText>
            {earning && <Badge label={words.common.earningState[earning.state]} tone={STATE_TONES[earning.state]} />}
          </Inline>
          {!earning && <AppText color="secondary">{outcome.earningWaits}</AppText>}
        </Card>
      )}
      <UploadSummary orderId={order.id} />
      <VisitTimeline acceptedAt={order.acceptedAt} items={visit.timeline} />
      {finished && visit.waiting.length === 0 && (
        <Button variant="secondary" label={outcome.record} onPress={() => router.push(`/record/${order.id}`)} />
      )}
    </ScreenFrame>
  );
}
