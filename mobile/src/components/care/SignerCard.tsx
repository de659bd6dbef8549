import { LIMITS, type Signer } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { Chip, TextBox } from '@/src/components/form';
import { Card } from '@/src/components/shared';
import { Inline } from '@/src/design-system';
import { care } from '@/src/i18n/wording/care';

export interface SignerChoice extends Signer {
  isPatient: boolean;
}

interface SignerCardProps {
  choice: SignerChoice;
  onChange: (choice: SignerChoice) => void;
  /** She has tried to complete, so an empty field says so. */
  insist: boolean;
}

export function SignerCard({ choice, onChange, insist }: SignerCardProps): ReactElement {
  const box = (part: keyof Signer, label: string, whenEmpty: string): ReactElement => (
    <TextBox
      label={label}
      autoComplete="off"
      maxLength={LIMITS.nameLength}
      value={choice[part]}
      onChangeText={(text) => onChange({ ...choice, [part]: text })}
      error={insist && !choice[part].trim() ? whenEmpty : undefined}
    />
  );
  return (
    <Card icon="user" label={care.whoSigns}>
      <Inline wrap gap="sm" role="radiogroup" aria-label={care.whoSigns}>
        <Chip
          label={care.patient}
          selected={choice.isPatient}
          onPress={() => onChange({ ...choice, isPatient: true })}
        />
        <Chip
          label={care.relative}
          selected={!choice.isPatient}
          onPress={() => onChange({ ...choice, isPatient: false })}
        />
      </Inline>
      {!choice.isPatient && box('name', care.signerName, care.enterName)}
      {!choice.isPatient && box('relationship', care.relationship, care.enterRelationship)}
    </Card>
  );
}
