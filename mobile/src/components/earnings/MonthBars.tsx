import type { EarningsPage } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { colors, gaps, sizes } from '@/src/design-system';

/** Bars alone, each centred in an equal share of the width. The library would cut long labels, so ours lie outside. */
export default function MonthBars({ months, width }: { months: EarningsPage['months']; width: number }): ReactElement {
  const share = width / months.length;
  const span = width - share / 2;
  // The inset is ours because the web applies `initialSpacing` twice.
  return (
    <View style={{ paddingLeft: share / 4 }}>
      <BarChart
        data={months.map(({ amountCents }) => ({ value: amountCents }))}
        maxValue={Math.max(1, ...months.map(({ amountCents }) => amountCents))}
        width={span}
        height={sizes.textArea}
        barWidth={share / 2}
        spacing={share / 2}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={gaps.xs}
        barBorderTopRightRadius={gaps.xs}
        frontColor={colors.primary}
        xAxisColor={colors.outline}
        xAxisLength={span}
        xAxisLabelsHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        hideYAxisText
        hideRules
        disablePress
        disableScroll
      />
    </View>
  );
}
