import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, STATE_TONES } from '@/src/components/shared';
import { AppText, colors, gaps, Inline, radii } from '@/src/design-system';
import { words } from '@/src/i18n/words';

import type { TapState } from './useNextStep';

const { stages, stageOf, hint } = words.visit;
const STAGE: Record<TapState, number> = { accepted: 0, contacted: 1, en_route: 2, arrived: 3 };

/** Where she is in the steps, and what to do now. */
export function StageCard({ state }: { state: TapState }): ReactElement {
  const stage = STAGE[state];
  return (
    <Card edge tone={STATE_TONES[state]}>
      <Inline wrap gap="sm" justify="space-between">
        <AppText variant="strong">{stageOf(stage + 1, stages.length, stages[stage] ?? '')}</AppText>
        <Badge label={words.common.orderState[state]} tone={STATE_TONES[state]} />
      </Inline>
      <Inline aria-hidden gap="xs">
        {stages.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stage && styles.reached]} />
        ))}
      </Inline>
      <AppText color="secondary">{hint[state]}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: gaps.sm, borderRadius: radii.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.primary },
});
