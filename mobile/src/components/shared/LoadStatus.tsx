import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/src/design-system';
import type { ServerData } from '@/src/hooks/useServerData';
import { formatDayAndTime } from '@/src/i18n/dates';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';

import { Button } from './Button';
import { Notice } from './Notice';
import { Placeholder } from './Placeholder';

const { common } = words;

/** Says that it is loading, has failed, or shows an old copy. Nothing when all is well. */
export function LoadStatus({ of }: { of: ServerData<unknown> }): ReactElement | null {
  const { data, failure, isOffline, savedAt, refresh } = of;
  const retry = <Button variant="plain" label={common.retry} onPress={refresh} />;
  if (data === undefined) {
    return failure ? (
      <Placeholder icon="exclamation" title={common.loadFailed} help={describeFailure(failure)}>
        {retry}
      </Placeholder>
    ) : (
      <ActivityIndicator aria-label={common.loading} color={colors.primary} />
    );
  }
  if (!failure && !isOffline) return null;
  const copyTime = savedAt ? `\n${common.copyTime(formatDayAndTime(savedAt))}` : '';
  return (
    <Notice tone="warning" text={`${isOffline ? common.offlineCopy : common.staleCopy}${copyTime}`}>
      {retry}
    </Notice>
  );
}
