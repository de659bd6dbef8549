import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gaps, radii, shadows, type Tone } from '@/src/design-system';
import { useObserved } from '@/src/hooks/useObserved';
import { isPhoneHandedOver } from '@/src/services/handOver';
import { testIds } from '@/src/testing/testIds';
import { createObservable } from '@/src/utils/observable';

import { Button } from './Button';
import { Notice } from './Notice';

interface ToastOptions {
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = 3000;
/** A gloved thumb needs longer to reach a button. */
const SHOWN_WITH_ACTION_MS = 6000;
const current = createObservable<(ToastOptions & { text: string }) | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(text: string, options: ToastOptions = {}): void {
  clearTimeout(timer);
  current.set({ text, ...options });
  timer = setTimeout(() => current.set(null), options.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
}

/** Sits inside the screen in view, so that a toast covers neither the tabs nor the next step. */
export function ToastSlot(): ReactElement | null {
  const toast = useObserved(current);
  const isFocused = useIsFocused();
  const isHandedOver = useObserved(isPhoneHandedOver);
  if (!toast || !isFocused || isHandedOver) return null;
  const { text, tone = 'success', action } = toast;
  return (
    <View testID={testIds.toast} style={[styles.toast, !action && styles.untouchable]}>
      <Notice tone={tone} text={text}>
        {action && (
          <Button
            variant="plain"
            label={action.label}
            onPress={() => {
              current.set(null);
              action.onPress();
            }}
          />
        )}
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
