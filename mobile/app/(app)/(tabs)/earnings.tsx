import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { MonthsCard } from '@/src/components/earnings/MonthsCard';
import { TotalCard } from '@/src/components/earnings/TotalCard';
import { RecordLink } from '@/src/components/records/RecordLink';
import { Button, LoadStatus, Placeholder, screenBody, ScreenFrame } from '@/src/components/shared';
import { AppText, Column } from '@/src/design-system';
import { useEarnings } from '@/src/hooks/useRecords';
import { words } from '@/src/i18n/words';

const wording = words.records.earnings;

export default function EarningsLedgerScreen(): ReactElement {
  const ledger = useEarnings();
  const { sums, data } = ledger;
  return (
    <ScreenFrame
      title={wording.title}
      scroll={false}
      action={<Button iconOnly icon="refresh" variant="plain" label={words.common.refresh} onPress={ledger.refresh} />}
    >
      <FlatList
        tabIndex={0}
        data={data}
        keyExtractor={({ id }) => id}
        contentContainerStyle={screenBody}
        onEndReached={ledger.loadMore}
        ListHeaderComponent={
          <Column gap="lg">
            <LoadStatus of={ledger} />
            {sums && <TotalCard sums={sums} />}
            {sums?.months.some(({ amountCents }) => amountCents > 0) && <MonthsCard months={sums.months} />}
            {data?.length ? (
              <AppText variant="heading" role="heading">
                {wording.ledger}
              </AppText>
            ) : null}
          </Column>
        }
        ListEmptyComponent={data && <Placeholder icon="money" title={wording.empty} help={wording.emptyHelp} />}
        renderItem={({ item }) => (
          <RecordLink
            orderId={item.orderId}
            title={item.itemName}
            state={item.state}
            at={item.createdAt}
            cents={item.amountCents}
          />
        )}
      />
    </ScreenFrame>
  );
}
