import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { PlannedVisitCard } from '@/src/components/orders/PlannedVisitCard';
import { Button, LoadStatus, Placeholder, screenBody, ScreenFrame } from '@/src/components/shared';
import { AppText } from '@/src/design-system';
import { useObserved } from '@/src/hooks/useObserved';
import { useOpenVisits } from '@/src/hooks/useOpenVisits';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { formatDay } from '@/src/i18n/dates';
import { words } from '@/src/i18n/words';
import { online } from '@/src/services/connection';

const { visits: wording } = words.hall;

export default function MyVisitsScreen(): ReactElement {
  const { visits, isLoading, failure, refreshedAt, refresh } = useOpenVisits();
  const isOffline = !useObserved(online);
  const pull = usePullToRefresh(refresh);
  const isKnown = !isLoading && (visits.length > 0 || refreshedAt !== null);
  const data = isKnown ? visits : undefined;
  const days = visits.map(({ order }) => formatDay(order.requestedAt));
  return (
    <ScreenFrame scroll={false} title={wording.title}>
      <ScrollView contentContainerStyle={screenBody} refreshControl={<RefreshControl {...pull} />}>
        <LoadStatus of={{ data, failure, isOffline, savedAt: refreshedAt ?? undefined, refresh: pull.onRefresh }} />
        {visits.map((visit, index) => (
          <Fragment key={visit.order.id}>
            {days[index] !== days[index - 1] && (
              <AppText role="heading" variant="overline" color="secondary">
                {days[index]}
              </AppText>
            )}
            <PlannedVisitCard visit={visit} />
          </Fragment>
        ))}
        {data?.length === 0 && (
          <Placeholder icon="medkit" title={wording.empty} help={wording.emptyHelp}>
            <Button variant="secondary" label={words.common.toOrders} onPress={() => router.navigate('/')} />
          </Placeholder>
        )}
      </ScrollView>
    </ScreenFrame>
  );
}
