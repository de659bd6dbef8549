import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Placeholder } from '@/src/components/shared';
import { colors, Column, sizes } from '@/src/design-system';
import { useObserved } from '@/src/hooks/useObserved';
import { useStartUp } from '@/src/hooks/useStartUp';
import { words } from '@/src/i18n/words';
import { queryClient } from '@/src/services/queryClient';
import { session } from '@/src/services/session';
import { storeFailureKind } from '@/src/services/store/storeFailure';

const { common } = words;

function Stopped({ title, help, retry }: { title: string; help: string; retry: () => void }): ReactElement {
  return (
    <Column fill justify="center">
      <Placeholder icon="exclamation" title={title} help={help}>
        <Button label={common.retry} onPress={retry} />
      </Placeholder>
    </Column>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <Stopped title={common.crashed} help={common.crashedHelp} retry={() => void retry()} />;
}

function Routes(): ReactElement | null {
  const { isReady, failure, retry } = useStartUp();
  const isSignedIn = useObserved(session) !== null;
  if (failure) {
    const cause = storeFailureKind(failure) === 'other_tab' ? 'otherTab' : 'storeFailed';
    return <Stopped title={common[cause]} help={common[`${cause}Help`]} retry={retry} />;
  }
  if (!isReady) return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AppRoot(): ReactElement {
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="dark" />
      <View style={styles.desk}>
        <View style={styles.phone}>
          <Routes />
        </View>
      </View>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: colors.hairline },
  phone: { flex: 1, width: '100%', maxWidth: sizes.phoneColumn, backgroundColor: colors.canvas },
});
