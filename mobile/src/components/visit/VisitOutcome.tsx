import { formatYuan } from '@home-nursing/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CareSummary } from '@/src/components/care/CareSummary';
import { Badge, Button, Card, FactRow, STATE_TONES } from '@/src/components/shared';
import { UploadSummary } from '@/src/components/uploads/UploadSummary';
import { AppText, Column, IconDisc, Inline, type IconName, type Tone } from '@/src/design-system';
import { formatTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import type { VisitView } from '@/src/services/outbox/visitView';

import { NextStepButton } from './NextStepButton';
import { VisitFrame } from './VisitFrame';
import { VisitTimeline } from './VisitTimeline';

const { outcome } = words.visit;

interface Headline {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string | null;
}

function headlineOf({ order, progress, timeline, cancelledByOperator }: VisitView): Headline {
  const cancelled = { icon: 'ban', tone: 'danger' } as const;
  if (cancelledByOperator) return { ...cancelled, title: outcome.byOperator, detail: order.cancelReason };
  if (progress.state === 'cancelled') {
    return { ...cancelled, title: outcome.cancelled, detail: timeline.find((item) => item.type === 'cancel')?.reason };
  }
  if (progress.state === 'completed') return { icon: 'check', tone: 'success', title: outcome.completed };
  return { icon: 'exclamation', tone: 'warning', title: outcome.cannotFinish, detail: outcome.operatorDecides };
}

function CompletionFacts({ visit: { order, timeline } }: { visit: VisitView }): ReactElement | null {
  const steps = timeline.flatMap((item) => (item.type === 'step' ? [item.input] : []));
  const start = steps.find(({ step }) => step === 'start');
  const completion = steps.find((input) => input.step === 'complete');
  if (!start || !completion) return null;
  const { signer } = completion.payload;
  return (
    <>
      <FactRow label={outcome.serviceTime} value={`${formatTime(start.at)}–${formatTime(completion.at)}`} />
      <FactRow label={outcome.signedBy} value={signer ? words.care.signer(signer) : order.patientName} />
    </>
  );
}

/** A visit that has no step left: completed, cancelled or given up. */
export function VisitOutcome({ visit }: { visit: VisitView }): ReactElement {
  const { order, progress, earning, finished } = visit;
  const { icon, tone, title, detail } = headlineOf(visit);
  const isCompleted = progress.state === 'completed' && !visit.cancelledByOperator;
  return (
    <VisitFrame
      visit={visit}
      footer={<NextStepButton label={outcome.done} onPress={() => router.dismissTo('/visits')} />}
    >
      <Card>
        <Column gap="sm" padding="sm" align="center">
          <IconDisc large name={icon} tone={tone} />
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
          {detail ? (
            <AppText color="secondary" align="center">
              {detail}
            </AppText>
          ) : null}
        </Column>
        <CompletionFacts visit={visit} />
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
      {Object.keys(progress.answers).length > 0 && <CareSummary visit={visit} />}
      <VisitTimeline acceptedAt={order.acceptedAt} items={visit.timeline} />
      {finished && visit.waiting.length === 0 && (
        <Button variant="secondary" label={outcome.record} onPress={() => router.push(`/record/${order.id}`)} />
      )}
    </VisitFrame>
  );
}
