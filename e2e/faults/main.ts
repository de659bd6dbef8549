// The long fault run. See docs/offline.md.
import { parseArgs } from 'node:util';

import { runFaults, type FaultPlan } from './faultRun';
import { startBackend, type DatabaseKind } from './servers';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    visits: { type: 'string', default: '1000' },
    kills: { type: 'string', default: '30' },
    'break-replay-check': { type: 'boolean', default: false },
  },
});

function count(name: 'seed' | 'visits' | 'kills'): number {
  if (/^\d+$/.test(values[name])) return Number(values[name]);
  console.error(`--${name} must be a whole number, not "${values[name]}".`);
  return process.exit(2);
}

const common = { seed: count('seed'), faultRate: 0.3, breakReplayCheck: values['break-replay-check'] };
const killing = { ...common, phones: 8, visits: 0, serverKills: count('kills') };
const RUNS: [title: string, database: DatabaseKind, plan: FaultPlan][] = [
  ['Faulty network', 'embedded', { ...common, phones: 12, visits: count('visits'), serverKills: 0 }],
  ['kill -9', 'embedded', killing],
  ['kill -9', 'postgres', killing],
];

// The app logs each planted fault.
console.warn = () => undefined;

for (const [title, database, plan] of RUNS.filter(([, , { visits, serverKills }]) => visits + serverKills > 0)) {
  console.log(`${title}, ${database} database, seed ${plan.seed}`);
  const { backend, stop } = await startBackend(database);
  const { problems, ...totals } = await runFaults(backend, plan).finally(stop);
  problems.slice(0, 20).forEach((problem) => console.log(`  ${problem}`));
  console.log(
    `  ${problems.length > 0 ? 'FAILED' : 'Passed'}: ${JSON.stringify({ ...totals, problems: problems.length })}`,
  );
  if (problems.length > 0) process.exitCode = 1;
}
