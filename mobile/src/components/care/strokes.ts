import { isSignature } from '@home-nursing/domain';

export interface PadPoint {
  x: number;
  y: number;
}
export interface PadSize {
  width: number;
  height: number;
}
export type Strokes = readonly (readonly PadPoint[])[];
export type InkVerdict = 'blank' | 'too_small' | 'signed';

/** Ink off the pad wouldn't be in the picture that the server judges. */
export function keptOnPad({ x, y }: PadPoint, { width, height }: PadSize): PadPoint {
  return { x: Math.min(Math.max(x, 0), width), y: Math.min(Math.max(y, 0), height) };
}

/** Each stroke opens with a line of no length, which round caps draw as a dot. */
export function pathOf(strokes: Strokes): string {
  const piece = ({ x, y }: PadPoint, index: number): string =>
    index === 0 ? `M${x.toFixed(1)} ${y.toFixed(1)}h0` : `L${x.toFixed(1)} ${y.toFixed(1)}`;
  return strokes.flatMap((stroke) => stroke.map(piece)).join('');
}

export function judgeInk(strokes: Strokes, { width, height }: PadSize): InkVerdict {
  const points = strokes.flat();
  if (points.length === 0) return 'blank';
  const span = (axis: keyof PadPoint): number =>
    Math.max(...points.map((point) => point[axis])) - Math.min(...points.map((point) => point[axis]));
  const extent = { inkWidth: span('x'), inkHeight: span('y'), padWidth: width, padHeight: height };
  return isSignature(extent) ? 'signed' : 'too_small';
}
