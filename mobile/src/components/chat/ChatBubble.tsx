import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, colors, Column, gaps, radii, sizes } from '@/src/design-system';

interface ChatBubbleProps {
  own: boolean;
  text: string | null;
  picture: ReactNode;
  /** What stands under the bubble: its time, or how its sending goes. */
  children: ReactNode;
}

export function ChatBubble({ own, text, picture, children }: ChatBubbleProps): ReactElement {
  return (
    <Column gap="xs" align={own ? 'flex-end' : 'flex-start'} style={own ? styles.ownLine : styles.otherLine}>
      {picture}
      {text ? (
        <View style={[styles.bubble, own && styles.ownBubble]}>
          <AppText selectable color={own ? 'onPrimary' : 'ink'}>
            {text}
          </AppText>
        </View>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  ownLine: { paddingLeft: gaps.page },
  otherLine: { paddingRight: gaps.page },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: gaps.md,
    paddingVertical: gaps.sm,
    borderRadius: radii.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  ownBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
});
