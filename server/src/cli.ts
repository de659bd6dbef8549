#!/usr/bin/env node
import { Command } from 'commander';

import { SetupError } from './errors';

const program = new Command('home-nursing').description('The server of Home Nursing Service');

program
  .command('serve')
  .description('run the server; its settings come from the environment')
  .action(async () => (await import('./commands/serve')).serve());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
