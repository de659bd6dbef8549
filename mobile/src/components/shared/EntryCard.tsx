import { formatYuan } from '@home-nursing/domain';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Inline } from '@/src/design-system';
import { formatDayAndTime } from '@/src/i18n/dates';

import { Badge } from './Badge';
import { Card } from './Card';

interface EntryCardProps {
  title: string;
  badge: ComponentProps<typeof Badge>;
  detail?: string;
  at: string;
  cents?: number;
  /** Strikes the amount out. */
  isVoid?: boolean;
  onPress: () => void;
}

/** A consultation, record or earning in its list. */
export function EntryCard({ title, badge, detail, at, cents, isVoid, onPress }: EntryCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Inline wrap gap="sm" align="flex-start" justify="space-between">
        <AppText variant="heading">{title}</AppText>
        <Badge {...badge} />
      </Inline>
      {detail ? <AppText color="secondary">{detail}</AppText> : null}
      <Inline wrap gap="sm" justify="space-between">
        <AppText variant="label" color="secondary">
          {formatDayAndTime(at)}
        </AppText>
        {cents !== undefined && (
          <AppText variant="strong" color={isVoid ? 'secondary' : 'money'} style={isVoid && styles.void}>
            {formatYuan(cents)}
          </AppText>
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ void: { textDecorationLine: 'line-through' } });
