import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { keepProbing } from '../probing';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('while probes hang, one is given its time, a fresh one leaves at each pause, and none piles up', async () => {
  const signals = [];
  const stop = keepProbing((signal) => new Promise(() => signals.push(signal)), 500);
  await vi.advanceTimersByTimeAsync(2000);
  expect(signals.map(({ aborted }) => aborted)).toEqual([false, true, true, false]);

  stop();
  await vi.advanceTimersByTimeAsync(2000);
  expect(signals.map(({ aborted }) => aborted)).toEqual([true, true, true, true]);
});

test('once the slow probe has ended, the next one is given its time', async () => {
  const signals = [];
  const stop = keepProbing((signal) => new Promise((end) => signals.push(signal) === 1 && setTimeout(end, 700)), 500);
  await vi.advanceTimersByTimeAsync(2500);
  expect(signals.map(({ aborted }) => aborted)).toEqual([false, true, false, true, false]);
  stop();
});
