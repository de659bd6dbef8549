import { LIMITS, type ProfileChange } from '@home-nursing/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EditingFrame } from '@/src/components/account/EditingFrame';
import { NurseSummary } from '@/src/components/account/NurseSummary';
import { PortraitButtons } from '@/src/components/account/PortraitButtons';
import { ServiceArea } from '@/src/components/account/ServiceArea';
import { TextBox } from '@/src/components/form';
import { Card, LoadStatus } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { useEdits } from '@/src/hooks/useEdits';
import { useNurse, useProfileChange } from '@/src/hooks/useNurse';
import { words } from '@/src/i18n/words';

const { profile: wording, setup, verificationHelp } = words.account;
const TO_OFFERINGS = { label: setup.toOfferings, go: () => router.replace('/offerings?setup=1') };

export default function ProfileScreen(): ReactElement {
  const saved = useNurse();
  const edits = useEdits<ProfileChange>();
  const change = useProfileChange();
  const [wasChecked, setChecked] = useState(false);
  const nurse = saved.data && { ...saved.data, ...edits.changes };
  const isSetup = saved.data?.name === '';
  const missing = { name: !nurse?.name.trim(), licenceNo: !nurse?.licenceNo.trim() };

  return (
    <EditingFrame
      title={isSetup ? wording.setupTitle : wording.title}
      isLoaded={Boolean(nurse)}
      edits={edits}
      check={() => {
        setChecked(true);
        return !missing.name && !missing.licenceNo;
      }}
      save={() => change.mutateAsync(edits.changes)}
      onward={isSetup ? TO_OFFERINGS : undefined}
    >
      <LoadStatus of={saved} />
      {saved.data && nurse && (
        <>
          <NurseSummary nurse={saved.data}>
            <PortraitButtons />
          </NurseSummary>
          <Card>
            <TextBox
              label={wording.name}
              value={nurse.name}
              onChangeText={(name) => edits.change({ name })}
              error={wasChecked && missing.name ? wording.nameMissing : undefined}
              maxLength={LIMITS.nameLength}
              autoComplete="name"
            />
            <TextBox
              label={wording.licence}
              value={nurse.licenceNo}
              onChangeText={(licenceNo) => edits.change({ licenceNo })}
              error={wasChecked && missing.licenceNo ? wording.licenceMissing : undefined}
              maxLength={LIMITS.licenceLength}
              autoCorrect={false}
            />
            <AppText color="secondary">{verificationHelp[nurse.verification]}</AppText>
          </Card>
          <ServiceArea nurse={nurse} isHomeUnsaved={'homeLat' in edits.changes} onChange={edits.change} />
        </>
      )}
    </EditingFrame>
  );
}
