import type { ReactElement } from 'react';

import { AppText, Icon, Inline, type IconName, type Tone } from '@/src/design-system';
import { uploads } from '@/src/i18n/wording/uploads';
import type { SyncState, SyncStatus } from '@/src/services/outbox/visitView';

import { describeRefusal } from './describeUpload';

const LOOKS: Record<SyncStatus, { icon: IconName; tone: Tone }> = {
  unsynced: { icon: 'clock-o', tone: 'warning' },
  uploading: { icon: 'cloud-upload', tone: 'primary' },
  synced: { icon: 'check', tone: 'success' },
  refused: { icon: 'exclamation-circle', tone: 'danger' },
};

/** Whether the server has an item, and its reason if it refused. */
export function SyncMark({ state: { status, refusal } }: { state: SyncState }): ReactElement {
  const { icon, tone } = LOOKS[status];
  return (
    <Inline gap="xs" wrap>
      <Icon name={icon} tone={tone} size="iconSmall" />
      <AppText variant="caption" tone={tone}>
        {uploads.status[status]}
      </AppText>
      {refusal && (
        <AppText variant="caption" tone={tone}>
          {describeRefusal(refusal)}
        </AppText>
      )}
    </Inline>
  );
}
