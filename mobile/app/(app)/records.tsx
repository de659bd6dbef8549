import { useState, type ReactElement } from 'react';

import { FilterRow } from '@/src/components/records/FilterRow';
import { RecordCard } from '@/src/components/records/RecordCard';
import { Button, PagedList, Placeholder, ScreenFrame } from '@/src/components/shared';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { refreshRecords, useRecords } from '@/src/hooks/useRecords';
import { words } from '@/src/i18n/words';
import type { RecordFilter } from '@/src/services/records';

const wording = words.records.list;

export default function ServiceRecordsScreen(): ReactElement {
  const [filter, setFilter] = useState<RecordFilter>({});
  const list = useRecords(filter);
  const pull = usePullToRefresh(refreshRecords);
  const empty =
    filter.month || filter.type ? (
      <Placeholder icon="filter" title={wording.noMatch}>
        <Button variant="secondary" label={wording.clear} onPress={() => setFilter({})} />
      </Placeholder>
    ) : (
      <Placeholder icon="folder-open" title={wording.empty} help={wording.emptyHelp} />
    );
  return (
    <ScreenFrame back title={wording.title} scroll={false}>
      <PagedList
        of={list}
        pull={pull}
        controls={<FilterRow filter={filter} onChange={setFilter} />}
        empty={empty}
        renderItem={(record) => <RecordCard record={record} />}
      />
    </ScreenFrame>
  );
}
