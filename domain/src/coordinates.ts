import gcoord from 'gcoord';

import type { Position } from './geo';
import type { CoordSystem } from './vocabulary';

const SYSTEMS = { wgs84: gcoord.WGS84, gcj02: gcoord.GCJ02, bd09: gcoord.BD09 } as const;

/** GPS speaks WGS-84. Chinese maps speak GCJ-02 or BD-09, which lie hundreds of metres away. */
export function convertPosition(position: Position, from: CoordSystem, to: CoordSystem): Position {
  const [lng, lat] = gcoord.transform<[number, number]>([position.lng, position.lat], SYSTEMS[from], SYSTEMS[to]);
  return { lat, lng };
}
