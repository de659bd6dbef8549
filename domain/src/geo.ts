export interface Position {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371.0088;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function haversineKm(from: Position, to: Position): number {
  const chord =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, chord)));
}

export function metresBetween(from: Position, to: Position): number {
  return Math.round(haversineKm(from, to) * 1000);
}

/** Rounds to 0.01°, about a kilometre, so that a distance to the result pinpoints no door. */
export function coarsen({ lat, lng }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

const isInChina = ({ lat, lng }: Position): boolean => lat >= 3 && lat <= 54 && lng >= 73 && lng <= 136;

/** Why a position can't be an address in China, or null if it can. */
export function addressPositionProblem({ lat, lng }: Position): string | null {
  if (isInChina({ lat, lng })) return null;
  if (isInChina({ lat: lng, lng: lat })) return 'lat and lng look swapped';
  if (lat === 0 && lng === 0) return 'lat and lng are both 0, which stands for a missing position';
  return 'lat and lng lie outside China';
}
