import { formatYuan, type OrderState } from '@home-nursing/domain';
import type { ReactElement } from 'react';

import { Badge, STATE_TONES } from '@/src/components/shared';
import { AppText, Icon, Inline, type IconName } from '@/src/design-system';
import { words } from '@/src/i18n/words';

export function TitleAndFee({ title, feeCents }: { title: string; feeCents: number }): ReactElement {
  return (
    <Inline wrap gap="sm" align="flex-start" justify="space-between">
      <AppText variant="heading">{title}</AppText>
      <AppText variant="heading" color="money">
        {formatYuan(feeCents)}
      </AppText>
    </Inline>
  );
}

export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Inline gap="sm">
      <Icon name={icon} size="iconSmall" />
      <AppText fill color="secondary">
        {text}
      </AppText>
    </Inline>
  );
}

export function StateMark({ state }: { state: OrderState }): ReactElement {
  return <Badge tone={STATE_TONES[state]} label={words.common.orderState[state]} />;
}
