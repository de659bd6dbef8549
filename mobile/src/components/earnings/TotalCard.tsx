import { formatYuan, type EarningsPage } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, FactRow } from '@/src/components/shared';
import { AppText, colors, gaps, sizes } from '@/src/design-system';
import { words } from '@/src/i18n/words';
import { testIds } from '@/src/testing/testIds';

const wording = words.records.earnings;

export function TotalCard({ sums: { totalCents, monthCents } }: { sums: EarningsPage }): ReactElement {
  return (
    <Card edge icon="money" tone="success" label={wording.total}>
      <AppText variant="display" color="money" testID={testIds.earningsTotal}>
        {formatYuan(totalCents)}
      </AppText>
      <AppText color="secondary">{wording.totalHelp}</AppText>
      <View style={styles.month}>
        <FactRow label={wording.thisMonth} value={formatYuan(monthCents)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: gaps.sm, borderTopWidth: sizes.hairline, borderColor: colors.hairline },
});
