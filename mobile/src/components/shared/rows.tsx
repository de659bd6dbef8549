import type { ReactElement } from 'react';

import { AppText, Column, Icon, IconDisc, Inline, type IconName, type Tone } from '@/src/design-system';

import { Card } from './Card';

/** A label with its value beside it. */
export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Inline wrap gap="sm" justify="space-between">
      <AppText color="secondary">{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </Inline>
  );
}

interface LinkRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  onPress: () => void;
}

/** Leads to another screen or opens a sheet. */
export function LinkRow({ icon, title, detail, tone, onPress }: LinkRowProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Inline>
        <IconDisc name={icon} tone={tone} />
        <Column fill gap="none">
          <AppText variant="strong">{title}</AppText>
          {detail ? <AppText color="secondary">{detail}</AppText> : null}
        </Column>
        <Icon name="chevron-right" size="iconSmall" />
      </Inline>
    </Card>
  );
}
