import { useEffect, useRef, type ReactElement } from 'react';
import { Image, Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInCard } from '@/src/components/account/SignInCard';
import { AppText, colors, Column, gaps, sizes } from '@/src/design-system';
import { words } from '@/src/i18n/words';

const APP_ICON = require('@/assets/images/rounded-icon.png') as number;

export default function SignInScreen(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  // A number pad has no Return key, so the button under the field must stay above the keyboard.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => scroller.current?.scrollToEnd());
    return () => listener.remove();
  }, []);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScrollView
        ref={scroller}
        onContentSizeChange={() => Keyboard.isVisible() && scroller.current?.scrollToEnd()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.body, { paddingBottom: bottom + gaps.gutter }]}
      >
        <Column align="center" gap="sm">
          <Image aria-hidden accessibilityIgnoresInvertColors source={APP_ICON} style={styles.icon} />
          <AppText variant="display" align="center" color="primary">
            {words.common.appName}
          </AppText>
        </Column>
        <SignInCard />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.canvas },
  icon: { width: sizes.discLarge, height: sizes.discLarge },
  body: { flexGrow: 1, justifyContent: 'center', gap: gaps.xxl, padding: gaps.gutter },
});
