import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NurseSummary } from '@/src/components/account/NurseSummary';
import { SignOutButton } from '@/src/components/account/SignOutButton';
import { LinkRow, LoadStatus, ScreenFrame } from '@/src/components/shared';
import { useNurse } from '@/src/hooks/useNurse';
import { words } from '@/src/i18n/words';

const { account, common } = words;

export default function MeScreen(): ReactElement {
  const nurse = useNurse();
  return (
    <ScreenFrame title={common.tabs.me}>
      <LoadStatus of={nurse} />
      {nurse.data && <NurseSummary nurse={nurse.data} />}
      <LinkRow icon="user" title={account.profile.title} onPress={() => router.push('/profile')} />
      <LinkRow icon="medkit" title={account.offerings.title} onPress={() => router.push('/offerings')} />
      <LinkRow icon="calendar" title={account.availability.title} onPress={() => router.push('/availability')} />
      <LinkRow icon="folder-open" title={account.me.records} onPress={() => router.push('/records')} />
      <SignOutButton />
    </ScreenFrame>
  );
}
