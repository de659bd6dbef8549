import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { FilterRow } from '@/src/components/records/FilterRow';
import { RecordLink } from '@/src/components/records/RecordLink';
import { Button, LoadStatus, Placeholder, screenBody, ScreenFrame } from '@/src/components/shared';
import { Column } from '@/src/design-system';
import { useRecords } from '@/src/hooks/useRecords';
import { words } from '@/src/i18n/words';
import type { RecordFilter } from '@/src/services/records';

const wording = words.records.list;

export default function ServiceRecordsScreen(): ReactElement {
  const [filter, setFilter] = useState<RecordFilter>({});
  const list = useRecords(filter);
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
      <FlatList
        data={list.data}
        keyExtractor={({ id }) => id}
        contentContainerStyle={screenBody}
        onEndReached={list.loadMore}
        ListHeaderComponent={
          <Column>
            <FilterRow filter={filter} onChange={setFilter} />
            <LoadStatus of={list} />
          </Column>
        }
        ListEmptyComponent={list.data && empty}
        renderItem={({ item }) => (
          <RecordLink
            orderId={item.id}
            title={item.itemName}
            detail={[item.patientName, item.district].filter(Boolean).join(' · ')}
            state={item.state}
            at={item.endedAt ?? item.requestedAt}
            cents={item.feeCents}
          />
        )}
      />
    </ScreenFrame>
  );
}
