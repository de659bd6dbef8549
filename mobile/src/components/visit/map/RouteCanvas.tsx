import { ARRIVAL_RADIUS_M, convertPosition, type Position } from '@home-nursing/domain';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, type LatLng, type Region } from 'react-native-maps';

import { colors, sizes, tones } from '@/src/design-system';
import { stretchesOf } from '@/src/services/location/route';

import { RouteSketch, type RouteDrawing } from './RouteSketch';

// Android's map crashes without a Google key, and most phones in China have no Google services.
const HAS_MAP = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
const LEAST_SPAN_DEGREES = 0.01;
const ROOM = 1.4;

/** Maps of China are drawn in GCJ-02. */
function onMap(position: Position): LatLng {
  const { lat, lng } = convertPosition(position, 'wgs84', 'gcj02');
  return { latitude: lat, longitude: lng };
}

function regionAround(points: LatLng[]): Region {
  const fit = (axis: keyof LatLng): [number, number] => {
    const values = points.map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, Math.max((most - least) * ROOM, LEAST_SPAN_DEGREES)];
  };
  const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = [fit('latitude'), fit('longitude')];
  return { latitude, latitudeDelta, longitude, longitudeDelta };
}

export function RouteCanvas(drawing: RouteDrawing): ReactElement {
  if (!HAS_MAP) return <RouteSketch {...drawing} />;
  const address = onMap(drawing.address);
  const nurse = drawing.here && onMap(drawing.here);
  const stretches = stretchesOf(drawing.route).map((stretch) => stretch.map(onMap));
  return (
    <MapView
      style={styles.map}
      pointerEvents="none"
      toolbarEnabled={false}
      region={regionAround([address, ...stretches.flat(), ...(nurse ? [nurse] : [])])}
    >
      <Circle
        center={address}
        radius={ARRIVAL_RADIUS_M}
        fillColor={colors.zone}
        strokeColor={tones.success.ink}
        strokeWidth={sizes.outline}
      />
      {stretches.map((stretch, index) => (
        <Polyline key={index} coordinates={stretch} strokeColor={colors.primary} strokeWidth={sizes.edge} />
      ))}
      <Marker coordinate={address} pinColor={tones.success.ink} />
      {nurse && <Marker coordinate={nurse} pinColor={colors.primary} />}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: sizes.map } });
