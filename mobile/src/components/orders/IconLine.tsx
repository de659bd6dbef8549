import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Inline, sizes, type IconName } from '@/src/design-system';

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

const styles = StyleSheet.create({ icon: { minWidth: sizes.iconSmall } });
