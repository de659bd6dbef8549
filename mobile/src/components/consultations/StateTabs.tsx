import { CONSULTATION_STATES, type ConsultationState } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText, colors, gaps, Inline, opacities, radii, sizes } from '@/src/design-system';
import { words } from '@/src/i18n/words';
import { buzz } from '@/src/utils/haptics';

interface StateTabsProps {
  chosen: ConsultationState;
  onChoose: (state: ConsultationState) => void;
}

export function StateTabs({ chosen, onChoose }: StateTabsProps): ReactElement {
  return (
    <Inline wrap role="tablist" gap="none" style={styles.track}>
      {CONSULTATION_STATES.map((state) => (
        <Pressable
          key={state}
          accessibilityRole="tab"
          aria-selected={state === chosen}
          onPress={() => {
            buzz('press');
            onChoose(state);
          }}
          style={({ pressed }) => [styles.tab, state === chosen && styles.chosen, pressed && styles.pressed]}
        >
          <AppText variant="strong" color={state === chosen ? 'onPrimary' : 'primary'}>
            {words.conversations.consultation.state[state]}
          </AppText>
        </Pressable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.md, backgroundColor: colors.primaryTint },
  tab: {
    flexGrow: 1,
    minHeight: sizes.target,
    paddingHorizontal: gaps.sm,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: colors.primary },
  pressed: { opacity: opacities.pressed },
});
