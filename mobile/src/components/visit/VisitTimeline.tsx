import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/src/components/shared';
import { SyncMark } from '@/src/components/uploads/SyncMark';
import { AppText, Column, Inline } from '@/src/design-system';
import { formatDayAndTime } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import type { TimelineItem } from '@/src/services/outbox/visitView';
import { testIds } from '@/src/testing/testIds';

const { timeline: wording, distance } = words.visit;

interface Description {
  title: string;
  details?: (string | false | null | undefined)[];
}

function describeStep({ input, distanceM, flags }: Extract<TimelineItem, { type: 'step' }>): Description {
  const isReschedule = input.step === 'contact' && input.payload.outcome === 'reschedule';
  return {
    title: isReschedule ? wording.rescheduled : wording.steps[input.step],
    details: [
      input.step === 'contact' && input.payload.note,
      distanceM !== null && wording.away(distance(distanceM)),
      input.step === 'arrive' && input.payload.overrideNote && wording.override(input.payload.overrideNote),
      flags.includes('no_location') && wording.noLocation,
    ],
  };
}

function describe(item: TimelineItem): Description {
  switch (item.type) {
    case 'step':
      return describeStep(item);
    case 'cancel':
      return { title: wording.cancel, details: [item.reason] };
    case 'incident':
      return { title: wording.incidents[item.kind], details: [item.note] };
    default:
      return { title: wording[item.type] };
  }
}

function Moment({
  title,
  details = [],
  at,
  children,
}: Description & { at: string; children?: ReactNode }): ReactElement {
  const detail = details.filter(Boolean).join(' · ');
  return (
    <Column gap="none">
      <Inline wrap gap="sm" justify="space-between">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {formatDayAndTime(at)}
        </AppText>
      </Inline>
      {detail ? <AppText color="secondary">{detail}</AppText> : null}
      {children}
    </Column>
  );
}

export function VisitTimeline({
  acceptedAt,
  items,
}: {
  acceptedAt: string | null;
  items: TimelineItem[];
}): ReactElement {
  return (
    <Card icon="history" label={wording.title} testID={testIds.timeline}>
      {acceptedAt && <Moment title={wording.accepted} at={acceptedAt} />}
      {items.map((item) => (
        <Moment key={item.id} at={item.at} {...describe(item)}>
          <SyncMark state={item} />
        </Moment>
      ))}
    </Card>
  );
}
