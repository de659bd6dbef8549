import { ARRIVAL_RADIUS_M, metresBetween } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card } from '@/src/components/shared';
import { AppText, colors, Icon, Inline, radii, type Tone } from '@/src/design-system';
import { useHasSettled } from '@/src/hooks/useHasSettled';
import { useObserved } from '@/src/hooks/useObserved';
import { words } from '@/src/i18n/words';
import { FRESH_MS, latestFix, preciseFix } from '@/src/services/location/position';
import { planOf } from '@/src/services/outbox/items';
import type { VisitView } from '@/src/services/outbox/visitView';
import { testIds } from '@/src/testing/testIds';

import { RouteCanvas } from './map/RouteCanvas';

const { map, distance } = words.visit;

function MapKey({ tone, label }: { tone: Tone; label: string }): ReactElement {
  return (
    <Inline gap="xs" style={styles.key}>
      <Icon name={tone === 'success' ? 'dot-circle-o' : 'circle'} size="iconSmall" tone={tone} />
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </Inline>
  );
}

export function RouteCard({ visit }: { visit: VisitView }): ReactElement {
  const hasGoneStale = useHasSettled(useObserved(latestFix), FRESH_MS);
  const here = hasGoneStale ? null : preciseFix();
  const { address } = planOf(visit);
  const metres = here && metresBetween(here, address);
  const distanceLeft =
    metres === null ? (
      <Badge tone="neutral" label={map.noPosition} />
    ) : (
      <Badge tone={metres <= ARRIVAL_RADIUS_M ? 'success' : 'primary'} label={map.left(distance(metres))} />
    );
  return (
    <Card icon="map-marker" label={map.title} aside={distanceLeft}>
      <View accessible role="img" aria-label={map.label} testID={testIds.routeMap} style={styles.frame}>
        <RouteCanvas address={address} route={visit.route} here={here} />
      </View>
      <Inline wrap gap="sm">
        <MapKey tone="primary" label={map.you} />
        <MapKey tone="success" label={map.address} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { maxWidth: '100%' },
  frame: { borderRadius: radii.md, overflow: 'hidden', backgroundColor: colors.sunken },
});
