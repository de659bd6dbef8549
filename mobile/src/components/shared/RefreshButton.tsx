import type { ReactElement } from 'react';

import { words } from '@/src/i18n/words';

import { Button } from './Button';

/** Beside a list's title, for a browser, which has no pull to refresh. */
export function RefreshButton({ refreshing, onRefresh }: { refreshing: boolean; onRefresh: () => void }): ReactElement {
  return (
    <Button
      iconOnly
      icon="refresh"
      variant="plain"
      label={words.common.refresh}
      busy={refreshing}
      onPress={onRefresh}
    />
  );
}
