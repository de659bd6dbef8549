import { router, useSegments } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, colors, Column, gaps, Inline, sizes } from '@/src/design-system';
import { words } from '@/src/i18n/words';

import { Button } from './Button';
import { ToastSlot } from './ToastSlot';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The gutter and the gap between cards, for a list that scrolls by itself. */
export const screenBody: ViewStyle = {
  flexGrow: 1,
  gap: gaps.lg,
  paddingHorizontal: gaps.gutter,
  paddingBottom: gaps.lg,
};

/** A longer title, such as a patient's name, is set smaller so that the header leaves room for the body. */
const LONG_TITLE = { length: 18, look: { variant: 'heading', maxScale: 1.4 } } as const;

interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  back?: boolean;
  /** Off when the body is a list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Beside the title. */
  action?: ReactNode;
  /** The pinned bar that holds the next step. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame(props: ScreenFrameProps): ReactElement {
  const { title, subtitle, back, scroll = true, scrollRef, action, footer, children } = props;
  const insets = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const paddingBottom = segments.includes('(tabs)') ? gaps.none : insets.bottom;
  const ground = footer ? colors.card : colors.canvas;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Column fill gap="none" style={{ paddingBottom, backgroundColor: ground }}>
        <Column gap="none" style={[styles.page, { paddingTop: insets.top }]}>
          <Inline wrap style={styles.header}>
            {back && <Button iconOnly icon="chevron-left" variant="plain" label={words.common.back} onPress={goBack} />}
            <Column gap="none" style={styles.titles}>
              <AppText variant="title" role="heading" {...(title.length > LONG_TITLE.length && LONG_TITLE.look)}>
                {title}
              </AppText>
              {subtitle ? <AppText color="secondary">{subtitle}</AppText> : null}
            </Column>
            {action}
          </Inline>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={screenBody}
            >
              {children}
            </ScrollView>
          ) : (
            <Column fill>{children}</Column>
          )}
          <ToastSlot />
        </Column>
        {footer ? (
          <Column gap="sm" padding="md" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.canvas },
  header: { paddingHorizontal: gaps.gutter, paddingVertical: gaps.md },
  titles: { flexGrow: 1, flexBasis: sizes.textColumn, minHeight: sizes.target, justifyContent: 'center' },
  footer: { borderTopWidth: sizes.hairline, borderColor: colors.hairline },
});
