import type { ReactElement } from 'react';

import { EarningCard } from '@/src/components/earnings/EarningCard';
import { MonthsCard } from '@/src/components/earnings/MonthsCard';
import { TotalCard } from '@/src/components/earnings/TotalCard';
import { PagedList, Placeholder, RefreshButton, ScreenFrame } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { refreshEarnings, useEarnings } from '@/src/hooks/useRecords';
import { words } from '@/src/i18n/words';

const wording = words.records.earnings;

export default function EarningsLedgerScreen(): ReactElement {
  const ledger = useEarnings();
  const pull = usePullToRefresh(refreshEarnings);
  const { sums, data } = ledger;
  return (
    <ScreenFrame title={wording.title} scroll={false} action={<RefreshButton {...pull} />}>
      <PagedList
        of={ledger}
        pull={pull}
        summary={
          <>
            {sums && <TotalCard sums={sums} />}
            {sums?.months.some(({ amountCents }) => amountCents > 0) && <MonthsCard months={sums.months} />}
            {data?.length ? (
              <AppText variant="heading" role="heading">
                {wording.ledger}
              </AppText>
            ) : null}
          </>
        }
        empty={<Placeholder icon="money" title={wording.empty} help={wording.emptyHelp} />}
        renderItem={(earning) => <EarningCard earning={earning} />}
      />
    </ScreenFrame>
  );
}
