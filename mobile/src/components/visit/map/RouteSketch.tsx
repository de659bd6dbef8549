import { ARRIVAL_RADIUS_M, type Position, type RoutePoint } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';

import { colors, sizes, tones } from '@/src/design-system';
import { offsetFrom, stretchesOf } from '@/src/services/location/route';

export interface RouteDrawing {
  address: Position;
  route: readonly RoutePoint[];
  here: Position | null;
}

const MARGIN = 0.12;
const SQUARES_EACH_WAY = 12;

/** Graph paper around the centre, wide enough for any screen. */
function gridPath(x: number, y: number, square: number): string {
  const reach = SQUARES_EACH_WAY * square;
  return Array.from({ length: 2 * SQUARES_EACH_WAY }, (_, index) => index * square - reach)
    .map((offset) => `M${x + offset} ${y - reach}v${2 * reach}M${x - reach} ${y + offset}h${2 * reach}`)
    .join('');
}

/** The route to scale with north up. It needs no map provider and no connection. */
export function RouteSketch({ address, route, here }: RouteDrawing): ReactElement {
  const nurse = here && offsetFrom(address, here);
  const stretches = stretchesOf(route).map((stretch) => stretch.map((point) => offsetFrom(address, point)));
  const points = [...stretches.flat(), ...(nurse ? [nurse] : [])];
  const extent = (axis: 'x' | 'y'): [number, number] => [
    points.reduce((least, point) => Math.min(least, point[axis]), -ARRIVAL_RADIUS_M),
    points.reduce((most, point) => Math.max(most, point[axis]), ARRIVAL_RADIUS_M),
  ];
  const [[west, east], [north, south]] = [extent('x'), extent('y')];
  const span = Math.max(east - west, south - north) * (1 + 2 * MARGIN);
  const metresPerPixel = span / sizes.map;
  const line = sizes.edge * metresPerPixel;

  return (
    <Svg
      width="100%"
      height={sizes.map}
      viewBox={`${(west + east - span) / 2} ${(north + south - span) / 2} ${span} ${span}`}
    >
      <Path
        d={gridPath((west + east) / 2, (north + south) / 2, sizes.disc * metresPerPixel)}
        stroke={colors.hairline}
        strokeWidth={metresPerPixel}
      />
      <Circle r={ARRIVAL_RADIUS_M} fill={colors.zone} stroke={tones.success.ink} strokeWidth={metresPerPixel} />
      {stretches.map((stretch, index) => (
        <Polyline
          key={index}
          // Doubling the first point makes a lone fix a dot.
          points={[...stretch.slice(0, 1), ...stretch].map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={line}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Circle r={1.5 * line} fill={tones.success.ink} />
      {nurse && (
        <Circle
          cx={nurse.x}
          cy={nurse.y}
          r={2 * line}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={line / 2}
        />
      )}
    </Svg>
  );
}
