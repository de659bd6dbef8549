import { formatYuan } from '@home-nursing/domain';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Inline, sizes } from '@/src/design-system';

import { Badge } from './Badge';
import { Card } from './Card';

interface EntryCardProps extends Pick<ComponentProps<typeof Card>, 'edge' | 'tone' | 'testID'> {
  title: string;
  badge: ComponentProps<typeof Badge>;
  time: string;
  cents?: number;
  /** Strikes the amount out. */
  isVoid?: boolean;
  onPress: () => void;
  /** The lines between the title and the time. */
  children?: ReactNode;
}

/** An offer, visit, consultation, record or earning in its list. */
export function EntryCard({ title, badge, time, cents, isVoid, children, ...card }: EntryCardProps): ReactElement {
  return (
    <Card {...card}>
      <Inline wrap gap="sm" align="flex-start">
        <AppText variant="heading" style={styles.lead}>
          {title}
        </AppText>
        <Badge {...badge} />
      </Inline>
      {children}
      <Inline wrap gap="sm">
        <AppText variant="strong" style={styles.lead}>
          {time}
        </AppText>
        {cents !== undefined && (
          <AppText variant="heading" color={isVoid ? 'secondary' : 'money'} style={isVoid && styles.void}>
            {formatYuan(cents)}
          </AppText>
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  lead: { flexGrow: 1, flexBasis: sizes.textColumn },
  void: { textDecorationLine: 'line-through' },
});
