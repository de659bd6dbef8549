import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NurseSummary } from '@/src/components/account/NurseSummary';
import { SignOutButton } from '@/src/components/account/SignOutButton';
import { LinkRow, LoadStatus, ScreenFrame } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { useNurse } from '@/src/hooks/useNurse';
import { words } from '@/src/i18n/words';

const { account, common, records } = words;
const LINKS = [
  { name: 'profile', icon: 'user', tone: 'primary', title: account.profile.title },
  { name: 'offerings', icon: 'medkit', tone: 'service', title: account.offerings.title },
  { name: 'availability', icon: 'calendar', tone: 'offer', title: account.availability.title },
  { name: 'records', icon: 'folder-open', tone: 'success', title: records.list.title },
] as const;

export default function MeScreen(): ReactElement {
  const lookup = useNurse();
  const nurse = lookup.data;
  return (
    <ScreenFrame title={common.tabs.me}>
      <LoadStatus of={lookup} />
      {nurse && (
        <NurseSummary nurse={nurse}>
          {nurse.verification !== 'verified' && (
            <AppText color="secondary">{account.verificationHelp[nurse.verification]}</AppText>
          )}
        </NurseSummary>
      )}
      {LINKS.map(({ name, ...look }) => (
        <LinkRow key={name} {...look} detail={account.me[name]} onPress={() => router.push(`/${name}`)} />
      ))}
      <SignOutButton />
    </ScreenFrame>
  );
}
