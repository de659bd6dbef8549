import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { holdBrowserExits } from '@/src/services/browserExits';

/** While `isGuarded`, every way off this screen calls `onAttempt` instead, which may still let her `leave`. */
export function useLeaveGuard(isGuarded: boolean, onAttempt: (leave: () => void) => void): void {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, ({ data }) => onAttempt(() => navigation.dispatch(data.action)));

  // The router doesn't ask before following the browser's Back, so that is turned into the app's own.
  const isInFront = useIsFocused();
  useEffect(
    () => (isGuarded && isInFront ? holdBrowserExits(navigation.goBack) : undefined),
    [isGuarded, isInFront, navigation],
  );
}
