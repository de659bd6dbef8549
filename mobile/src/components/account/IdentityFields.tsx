import { LIMITS, type Nurse, type ProfileChange } from '@home-nursing/domain';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { TextBox } from '@/src/components/form';
import { Card, Notice } from '@/src/components/shared';
import { AppText, Column } from '@/src/design-system';
import { words } from '@/src/i18n/words';

const { profile: wording, verificationHelp } = words.account;

export interface IdentityCheck {
  /** Says whether both fields are filled in. If not, it marks them and brings the first into view. */
  check: () => boolean;
}

interface IdentityFieldsProps {
  saved: Nurse;
  edited: Nurse;
  onChange: (change: ProfileChange) => void;
  ref: Ref<IdentityCheck>;
}

/** The two things that the operator verifies. */
export function IdentityFields({ saved, edited, onChange, ref }: IdentityFieldsProps): ReactElement {
  const nameBox = useRef<TextInput>(null);
  const licenceBox = useRef<TextInput>(null);
  const [wasChecked, setChecked] = useState(false);
  const name = edited.name.trim();
  const licenceNo = edited.licenceNo.trim();
  useImperativeHandle(ref, () => ({
    check: () => {
      setChecked(true);
      if (name && licenceNo) return true;
      (name ? licenceBox : nameBox).current?.focus();
      return false;
    },
  }));

  const help = verificationHelp[saved.verification];
  const endsVerification = saved.verification === 'verified' && (name !== saved.name || licenceNo !== saved.licenceNo);
  return (
    <Card>
      <Column>
        <TextBox
          ref={nameBox}
          label={wording.name}
          value={edited.name}
          onChangeText={(typed) => onChange({ name: typed })}
          error={wasChecked && !name ? wording.nameMissing : undefined}
          maxLength={LIMITS.nameLength}
          autoComplete="name"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => licenceBox.current?.focus()}
        />
        <TextBox
          ref={licenceBox}
          label={wording.licence}
          value={edited.licenceNo}
          onChangeText={(typed) => onChange({ licenceNo: typed })}
          error={wasChecked && !licenceNo ? wording.licenceMissing : undefined}
          maxLength={LIMITS.licenceLength}
          autoCorrect={false}
          enterKeyHint="done"
        />
        {endsVerification ? <Notice tone="warning" text={help} /> : <AppText color="secondary">{help}</AppText>}
      </Column>
    </Card>
  );
}
