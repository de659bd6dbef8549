import { EARTH_RADIUS_KM, epochMs, MINUTE_MS, type Position, type RoutePoint } from '@home-nursing/domain';

const GAP_MS = 3 * MINUTE_MS;
const METRES_PER_DEGREE = (EARTH_RADIUS_KM * 1000 * Math.PI) / 180;

/** Splits a route wherever nothing was logged for a while, so that a gap is drawn as a gap. */
export function stretchesOf(route: readonly RoutePoint[]): RoutePoint[][] {
  const stretches: RoutePoint[][] = [];
  for (const point of route) {
    const stretch = stretches.at(-1);
    const previous = stretch?.at(-1);
    if (stretch && previous && epochMs(point.at) - epochMs(previous.at) <= GAP_MS) stretch.push(point);
    else stretches.push([point]);
  }
  return stretches;
}

/** Metres east (x) and south (y) of the origin, as a drawing counts them. */
export function offsetFrom(origin: Position, { lat, lng }: Position): { x: number; y: number } {
  return {
    x: (lng - origin.lng) * METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    y: (origin.lat - lat) * METRES_PER_DEGREE,
  };
}
