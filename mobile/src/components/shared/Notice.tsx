import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Inline, radii, sizes, tones, type Tone } from '@/src/design-system';

/** The inline banner. A child, such as Retry, sits beside the text. */
export function Notice({ tone, text, children }: { tone: Tone; text: string; children?: ReactNode }): ReactElement {
  return (
    <Inline wrap role="alert" padding="md" style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="label" tone={tone} style={styles.text}>
        {text}
      </AppText>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.md },
  text: { flexGrow: 1, flexBasis: sizes.textColumn },
});
