import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { runFaults } from '../../../../../e2e/faults/faultRun';
import { startBackend } from '../../../../../e2e/faults/servers';

let running;
beforeAll(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  running = await startBackend('embedded');
});
afterAll(() => running.stop());

test('visits survive a faulty network, a dying app and a killed server', { timeout: 180_000 }, async () => {
  const report = await runFaults(running.backend, { seed: 1, phones: 6, visits: 24, faultRate: 0.3, serverKills: 1 });

  expect(report.problems).toEqual([]);
  expect(report.faults).toBeGreaterThan(50);
  expect(report.appKills).toBeGreaterThan(3);
});

test("the run fails when the server can't tell a replay", async () => {
  const plan = { seed: 1, phones: 6, visits: 6, faultRate: 0.3, serverKills: 0, breakReplayCheck: true };
  const { problems } = await runFaults(running.backend, plan);

  expect(problems.join('\n')).toMatch(/its timeline should be/);
});
