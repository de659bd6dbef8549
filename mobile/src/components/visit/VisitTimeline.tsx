import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/src/components/shared';
import { SyncMark } from '@/src/components/uploads/SyncMark';
import { AppText, colors, Column, gaps, Inline, radii, sizes } from '@/src/design-system';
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
      flags.includes('alarming_vitals') && wording.alarming,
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

function Moment(props: Description & { at: string; isLast: boolean; children?: ReactNode }): ReactElement {
  const { title, details = [], at, isLast, children } = props;
  const detail = details.filter(Boolean).join(' · ');
  return (
    <Inline align="stretch">
      <View style={styles.rail}>
        {!isLast && <View style={styles.line} />}
        <View style={styles.dot} />
      </View>
      <Column fill gap="none" style={!isLast && styles.spaced}>
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText color="secondary">{detail}</AppText> : null}
        <Inline wrap gap="sm">
          <AppText variant="caption" color="secondary">
            {formatDayAndTime(at)}
          </AppText>
          <View style={styles.mark}>{children}</View>
        </Inline>
      </Column>
    </Inline>
  );
}

interface VisitTimelineProps {
  acceptedAt: string | null;
  items: TimelineItem[];
}

export function VisitTimeline({ acceptedAt, items }: VisitTimelineProps): ReactElement {
  return (
    <Card icon="history" label={wording.title} testID={testIds.timeline}>
      <View>
        {acceptedAt && <Moment title={wording.accepted} at={acceptedAt} isLast={items.length === 0} />}
        {items.map((item) => (
          <Moment key={item.id} at={item.at} isLast={item === items.at(-1)} {...describe(item)}>
            <SyncMark state={item} />
          </Moment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { width: sizes.disc, alignItems: 'center', marginRight: -gaps.xs },
  dot: {
    width: gaps.md,
    height: gaps.md,
    marginTop: gaps.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  line: { position: 'absolute', top: gaps.sm, height: '100%', width: sizes.outline, backgroundColor: colors.hairline },
  spaced: { paddingBottom: gaps.md },
  mark: { maxWidth: '100%' },
});
