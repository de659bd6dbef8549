import { formatYuan, type EarningsPage } from '@home-nursing/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, FactRow } from '@/src/components/shared';
import { AppText, Column, Inline } from '@/src/design-system';
import { formatMonth } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import { testIds } from '@/src/testing/testIds';

/** Six bars, and under them the same figures as text. */
export function MonthsCard({ months }: Pick<EarningsPage, 'months'>): ReactElement {
  const [width, setWidth] = useState(0);
  // The chart library is large, so it loads on first sight. If it can't, the figures stand alone.
  const { data: chart } = useQuery({
    queryKey: ['chart'],
    queryFn: () => import('./MonthBars'),
    staleTime: Infinity,
    structuralSharing: false,
  });
  return (
    <Card icon="bar-chart" label={words.records.earnings.months}>
      <Column
        aria-hidden
        testID={testIds.monthBars}
        gap="none"
        style={styles.chart}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {chart && width > 0 && <chart.default months={months} width={width} />}
        <Inline gap="none" align="flex-start">
          {months.map(({ month }) => (
            <AppText key={month} fill variant="caption" color="secondary" align="center">
              {formatMonth(month, 'shortMonth')}
            </AppText>
          ))}
        </Inline>
      </Column>
      {months
        .filter(({ amountCents }) => amountCents > 0)
        .map(({ month, amountCents }) => (
          <FactRow key={month} label={formatMonth(month)} value={formatYuan(amountCents)} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { overflow: 'hidden', pointerEvents: 'none' } });
