import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInCard } from '@/src/components/account/SignInCard';
import { AppText, colors, Column, gaps, IconDisc } from '@/src/design-system';
import { words } from '@/src/i18n/words';

export default function SignInScreen(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScrollView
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
