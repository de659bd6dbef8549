// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL cluster.
import { cleanUpOnSignals, run } from './lib/commands';
import { startCluster } from './lib/postgres';

const [program, ...args] = process.argv.slice(2);
if (!program) throw new Error('Give a command to run, such as: npm test');

cleanUpOnSignals();
const cluster = await startCluster({ max_connections: '300' });
try {
  await run(program, args, { stdio: 'inherit', env: { TEST_DATABASE_URL: cluster.url } });
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
