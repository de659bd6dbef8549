import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// Plain views that keep their props, so that a test can read what the map was told to draw.
function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ fitToCoordinates: jest.fn(), animateToRegion: jest.fn() }));
  return <View testID="native-map" {...props} />;
}

export const mapsModule = {
  __esModule: true,
  default: MapView,
  Marker: (props) => <View testID="map-marker" {...props} />,
  Polyline: (props) => <View testID="map-line" {...props} />,
  Circle: (props) => <View testID="map-circle" {...props} />,
};
