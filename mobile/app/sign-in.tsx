import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInCard } from '@/src/components/account/SignInCard';
import { AppText, colors, Column, gaps, IconDisc } from '@/src/design-system';
import { words } from '@/src/i18n/words';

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
          <IconDisc large name="heartbeat" />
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
  body: { flexGrow: 1, justifyContent: 'center', gap: gaps.xxl, padding: gaps.gutter },
});
