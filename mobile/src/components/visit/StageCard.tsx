import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, STATE_TONES } from '@/src/components/shared';
import { AppText, colors, gaps, Inline, opacities, radii } from '@/src/design-system';
import { words } from '@/src/i18n/words';

const { stages, stageOf } = words.visit;
const STAGE = { accepted: 0, contacted: 1, en_route: 2, arrived: 3, in_service: 4 };

/** Where she is in the steps. The children say what to do now. */
export function StageCard({ state, children }: { state: keyof typeof STAGE; children?: ReactNode }): ReactElement {
  const stage = STAGE[state];
  return (
    <Card edge tone={STATE_TONES[state]}>
      <Inline wrap gap="sm" justify="space-between">
        <AppText variant="strong">{stageOf(stage + 1, stages.length, stages[stage] ?? '')}</AppText>
        <Badge label={words.common.orderState[state]} tone={STATE_TONES[state]} />
      </Inline>
      <Inline aria-hidden gap="xs">
        {stages.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stage && styles.reached, index === stage && styles.now]} />
        ))}
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: gaps.sm, borderRadius: radii.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.primary },
  now: { opacity: opacities.disabled },
});
