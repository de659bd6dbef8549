import { formatYuan, type OrderState } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, STATE_TONES } from '@/src/components/shared';
import { AppText, Icon, Inline, sizes, type IconName } from '@/src/design-system';
import { words } from '@/src/i18n/words';

/** A list card's first line. */
export function TitleAndMark({ title, children }: { title: string; children: ReactElement }): ReactElement {
  return (
    <Inline wrap gap="sm" align="flex-start">
      <AppText variant="heading" style={styles.lead}>
        {title}
      </AppText>
      {children}
    </Inline>
  );
}

/** A list card's last line. */
export function TimeAndFee({ time, feeCents }: { time: string; feeCents: number }): ReactElement {
  return (
    <Inline wrap gap="sm">
      <AppText variant="strong" style={styles.lead}>
        {time}
      </AppText>
      <AppText variant="heading" color="money">
        {formatYuan(feeCents)}
      </AppText>
    </Inline>
  );
}

export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Inline gap="sm">
      <Inline justify="center" style={styles.icon}>
        <Icon name={icon} size="iconSmall" />
      </Inline>
      <AppText fill color="secondary">
        {text}
      </AppText>
    </Inline>
  );
}

export function StateMark({ state }: { state: OrderState }): ReactElement {
  return <Badge tone={STATE_TONES[state]} label={words.common.orderState[state]} />;
}

const styles = StyleSheet.create({
  lead: { flexGrow: 1, flexBasis: sizes.textColumn },
  icon: { minWidth: sizes.iconSmall },
});
