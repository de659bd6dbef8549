import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Column } from '@/src/design-system';
import type { ServerData } from '@/src/hooks/useServerData';

import { cardList } from './cardList';
import { LoadStatus } from './LoadStatus';

interface PagedListProps<Item> {
  of: ServerData<Item[]> & { loadMore: () => void };
  pull: { refreshing: boolean; onRefresh: () => void };
  /** What chooses the items, such as a filter. It stays in place while they load or fail. */
  controls?: ReactNode;
  /** Between the load status and the first item. */
  summary?: ReactNode;
  empty: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

/** A screen's list of cards, with its loading, failed, offline and empty states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { of, pull, controls, summary, empty, renderItem } = props;
  return (
    <FlatList
      {...cardList}
      {...pull}
      tabIndex={0}
      data={of.data}
      keyExtractor={({ id }) => id}
      onEndReached={of.loadMore}
      ListHeaderComponent={
        <Column gap="lg">
          {controls}
          <LoadStatus of={of} />
          {summary}
        </Column>
      }
      ListEmptyComponent={of.data && empty}
      renderItem={({ item }) => renderItem(item)}
    />
  );
}
