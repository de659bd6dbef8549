import type { Nurse } from '@home-nursing/domain';
import { useRef, type ReactElement } from 'react';

import { EditingFrame } from '@/src/components/account/EditingFrame';
import { IdentityFields, type IdentityCheck } from '@/src/components/account/IdentityFields';
import { NurseSummary } from '@/src/components/account/NurseSummary';
import { PortraitButtons } from '@/src/components/account/PortraitButtons';
import { ServiceArea } from '@/src/components/account/ServiceArea';
import { useSetupStep } from '@/src/components/account/setup';
import { SignOutButton } from '@/src/components/account/SignOutButton';
import { LoadStatus } from '@/src/components/shared';
import { useEdits } from '@/src/hooks/useEdits';
import { useNurse, useProfileChange } from '@/src/hooks/useNurse';
import { words } from '@/src/i18n/words';

const wording = words.account.profile;

export default function ProfileScreen(): ReactElement {
  const setup = useSetupStep('profile');
  const lookup = useNurse();
  const saved = lookup.data;
  const edits = useEdits<Nurse>(saved);
  const change = useProfileChange();
  const identity = useRef<IdentityCheck>(null);
  const edited = saved && { ...saved, ...edits.changes };

  return (
    <EditingFrame
      title={setup ? wording.setupTitle : wording.title}
      isLoaded={Boolean(saved)}
      edits={edits}
      check={() => identity.current?.check() ?? false}
      save={() => change.mutateAsync(edits.changes)}
      setup={setup}
    >
      <LoadStatus of={lookup} />
      {saved && edited && (
        <>
          <NurseSummary nurse={saved}>
            <PortraitButtons />
          </NurseSummary>
          <IdentityFields ref={identity} saved={saved} edited={edited} onChange={edits.change} />
          <ServiceArea nurse={edited} isHomeUnsaved={'homeLat' in edits.changes} onChange={edits.change} />
        </>
      )}
      {/* Me is out of reach until she has a name, and she may have signed in with the wrong number. */}
      {setup && <SignOutButton />}
    </EditingFrame>
  );
}
