import type { EarningState, OrderState } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, gaps, radii, tones, type Tone } from '@/src/design-system';
import { words } from '@/src/i18n/words';

/** One colour for each state, on every screen. Its word is in `words.common`. */
export const STATE_TONES: Record<OrderState | EarningState, Tone> = {
  open: 'offer',
  accepted: 'primary',
  contacted: 'primary',
  en_route: 'warning',
  arrived: 'warning',
  in_service: 'warning',
  completed: 'success',
  cancelled: 'danger',
  pending: 'warning',
  settled: 'success',
  reversed: 'danger',
};

interface BadgeProps {
  label: string;
  tone: Tone;
}

export function orderBadge(state: OrderState): BadgeProps {
  return { label: words.common.orderState[state], tone: STATE_TONES[state] };
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: radii.md, paddingHorizontal: gaps.sm, paddingVertical: gaps.xs },
});
