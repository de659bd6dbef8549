import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, sizes } from '@/src/design-system';
import { buzz } from '@/src/utils/haptics';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Under every control: large enough for a gloved thumb, and it shows and buzzes when pressed. */
export function Tappable({ onPress, style, role = 'button', ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      {...pressable}
      role={role}
      onPress={() => {
        buzz('press');
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target, maxWidth: '100%' },
  pressed: { opacity: opacities.pressed },
});
