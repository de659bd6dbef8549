export interface Size {
  width: number;
  height: number;
}

/** How far a picture is enlarged, and how far its middle is moved from the frame's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** Stops at the edges, so the picture can't be pushed out of sight. */
export function movedBy({ scale, x, y }: Zoom, dx: number, dy: number, frame: Size): Zoom {
  const reachX = ((scale - 1) * frame.width) / 2;
  const reachY = ((scale - 1) * frame.height) / 2;
  return { scale, x: clamp(x + dx, -reachX, reachX), y: clamp(y + dy, -reachY, reachY) };
}

/** What is in the middle of the frame stays there. */
export function scaledBy(zoom: Zoom, factor: number, frame: Size): Zoom {
  const scale = clamp(zoom.scale * factor, WHOLE.scale, MAX_SCALE);
  const growth = scale / zoom.scale;
  return movedBy({ scale, x: zoom.x * growth, y: zoom.y * growth }, 0, 0, frame);
}
