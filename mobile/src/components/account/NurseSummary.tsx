import type { Nurse } from '@home-nursing/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, ProtectedImage } from '@/src/components/shared';
import { AppText, Column, IconDisc, Inline, radii, sizes } from '@/src/design-system';
import { words } from '@/src/i18n/words';

const { account } = words;
const CHINESE_MOBILE = /^\+86(1\d{2})(\d{4})(\d{4})$/;
const VERIFICATION_TONES = { pending: 'warning', verified: 'success', rejected: 'danger' } as const;

export function NurseSummary({ nurse, children }: { nurse: Nurse; children?: ReactNode }): ReactElement {
  return (
    <Card>
      <Inline wrap gap="lg">
        {nurse.photoUrl ? (
          <ProtectedImage path={nurse.photoUrl} label={account.profile.photo} style={styles.portrait} />
        ) : (
          <IconDisc large name="user" />
        )}
        <Column gap="xs" align="flex-start" style={styles.facts}>
          {nurse.name ? <AppText variant="heading">{nurse.name}</AppText> : null}
          <AppText color="secondary">{nurse.phone.replace(CHINESE_MOBILE, '$1 $2 $3')}</AppText>
          <Badge label={account.verification[nurse.verification]} tone={VERIFICATION_TONES[nurse.verification]} />
        </Column>
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  portrait: { width: sizes.discLarge, height: sizes.discLarge, borderRadius: radii.pill },
  facts: { flexGrow: 1, flexBasis: sizes.textColumn },
});
