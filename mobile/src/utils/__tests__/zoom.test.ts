import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_SCALE, movedBy, scaledBy, WHOLE } from '../zoom';

const FRAME = { width: 400, height: 600 };

test('zooming keeps the same spot in the middle', () => {
  expect(scaledBy({ scale: 2, x: 50, y: -30 }, 2, FRAME)).toEqual({ scale: 4, x: 100, y: -60 });
});

test('no run of pinches and drags uncovers the frame', () => {
  const drag = fc.integer({ min: -3000, max: 3000 });
  const move = fc.tuple(fc.double({ min: 0.1, max: 10, noNaN: true }), drag, drag);
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const { scale, x, y } = moves.reduce(
        (zoom, [factor, dx, dy]) => scaledBy(movedBy(zoom, dx, dy, FRAME), factor, FRAME),
        WHOLE,
      );
      expect(scale).toBeLessThanOrEqual(MAX_SCALE);
      expect((scale * FRAME.width) / 2 - Math.abs(x)).toBeGreaterThan(FRAME.width / 2 - 0.001);
      expect((scale * FRAME.height) / 2 - Math.abs(y)).toBeGreaterThan(FRAME.height / 2 - 0.001);
    }),
    { seed: 1 },
  );
});
