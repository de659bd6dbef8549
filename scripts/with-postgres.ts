// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL cluster.
import { run } from './lib/commands';
import { startCluster } from './lib/postgres';

const [program, ...args] = process.argv.slice(2);
if (!program) throw new Error('Give a command to run, such as: npm test');

const cluster = await startCluster({ max_connections: '300' });
// Ctrl-C ends the command; this process stays to remove the cluster.
process.on('SIGINT', () => undefined);
try {
  await run(program, args, { stdio: 'inherit', env: { TEST_DATABASE_URL: cluster.url } });
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  await cluster.remove();
}
