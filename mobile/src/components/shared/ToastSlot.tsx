import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentToast } from '@/src/context/ToastContext';
import { gaps, radii, shadows } from '@/src/design-system';
import { useObserved } from '@/src/hooks/useObserved';
import { isPhoneHandedOver } from '@/src/services/handOver';
import { testIds } from '@/src/testing/testIds';

import { Button } from './Button';
import { Notice } from './Notice';

/** Sits inside the screen in view, so that a toast covers neither the tabs nor the next step. */
export function ToastSlot(): ReactElement | null {
  const toast = useCurrentToast();
  const isFocused = useIsFocused();
  const isHandedOver = useObserved(isPhoneHandedOver);
  if (!toast || !isFocused || isHandedOver) return null;
  const { text, tone = 'success', action } = toast;
  return (
    <View testID={testIds.toast} style={[styles.toast, !action && styles.untouchable]}>
      <Notice tone={tone} text={text}>
        {action && <Button variant="plain" label={action.label} onPress={action.onPress} />}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    bottom: gaps.md,
    left: gaps.gutter,
    right: gaps.gutter,
    borderRadius: radii.md,
    ...shadows.floating,
  },
  untouchable: { pointerEvents: 'none' },
});
