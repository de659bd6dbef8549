import { LIMITS, type Signer } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';

import { Chip, TextBox } from '@/src/components/form';
import { Button, Sheet } from '@/src/components/shared';
import { Inline } from '@/src/design-system';
import { care } from '@/src/i18n/wording/care';

export const isNamed = ({ name, relationship }: Signer): boolean => name.trim() !== '' && relationship.trim() !== '';

interface SignerSheetProps {
  signer: Signer;
  onChange: (signer: Signer) => void;
  onClose: () => void;
}

/** Names whoever signs in the patient's place. */
export function SignerSheet({ signer, onChange, onClose }: SignerSheetProps): ReactElement {
  const [wasTried, setTried] = useState(false);
  const box = (part: keyof Signer, label: string, whenEmpty: string): ReactElement => (
    <TextBox
      label={label}
      autoComplete="off"
      maxLength={LIMITS.nameLength}
      value={signer[part]}
      onChangeText={(text) => onChange({ ...signer, [part]: text })}
      error={wasTried && !signer[part].trim() ? whenEmpty : undefined}
    />
  );
  return (
    <Sheet title={care.whoSigns} onClose={onClose}>
      {box('name', care.signerName, care.enterName)}
      {box('relationship', care.relationship, care.enterRelationship)}
      <Inline wrap gap="sm" role="radiogroup" aria-label={care.commonRelationships}>
        {care.relationships.map((relationship) => (
          <Chip
            key={relationship}
            label={relationship}
            selected={signer.relationship === relationship}
            onPress={() => onChange({ ...signer, relationship })}
          />
        ))}
      </Inline>
      <Button large label={care.toSigning} onPress={() => (isNamed(signer) ? onClose() : setTried(true))} />
    </Sheet>
  );
}
