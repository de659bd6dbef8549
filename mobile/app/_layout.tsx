import { QueryClientProvider } from '@tanstack/react-query';
import { Navigator, Slot, Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Placeholder } from '@/src/components/shared';
import { colors, Column, sizes } from '@/src/design-system';
import { useStartUp } from '@/src/hooks/useStartUp';
import { words } from '@/src/i18n/words';
import { queryClient } from '@/src/services/queryClient';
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

/** A bare `Slot` lacks the context through which a form asks before it is left. */
function CurrentRoute(): ReactElement {
  const { NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <Slot />
    </NavigationContent>
  );
}

function Routes(): ReactElement | null {
  const { isReady, isSignedIn, failure, retry } = useStartUp();
  if (failure) {
    const cause = storeFailureKind(failure) === 'other_tab' ? 'otherTab' : 'storeFailed';
    return <Stopped title={common[cause]} help={common[`${cause}Help`]} retry={retry} />;
  }
  if (!isReady) return null;
  // Nothing slides between these two, so they need no native stack, which is slow to start.
  return (
    <Navigator>
      <Stack.Protected guard={isSignedIn}>
        <Navigator.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Navigator.Screen name="sign-in" />
      </Stack.Protected>
      <CurrentRoute />
    </Navigator>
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
