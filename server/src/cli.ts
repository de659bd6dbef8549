#!/usr/bin/env node
import { Command, Option } from 'commander';

import { addOperatorCommands } from './commands/operator';
import { printJson, terminalSafe } from './commands/operatorClient';
import { sampleCatalogue, type Language } from './demo/catalogue';
import { SetupError } from './errors';

const program = new Command('home-nursing').description('The server of Home Nursing Service');
const language = new Option('--lang <language>', 'the language of the samples').choices(['en', 'zh']).default('en');

// The server's modules load only for the commands that need them.
program
  .command('serve')
  .description('run the server; its settings come from the environment')
  .action(async () => (await import('./commands/serve')).serve());
program
  .command('demo')
  .description('run the server with sample nurses and orders, and print sign-in codes')
  .addOption(language)
  .action(async ({ lang }: { lang: Language }) => (await import('./commands/demo')).demo(lang));
program
  .command('sample-catalogue')
  .description("print the demo's catalogue, as a start for your own")
  .addOption(language)
  .action(({ lang }: { lang: Language }) => printJson(sampleCatalogue(lang)));
program
  .command('restore <file>')
  .description('load a backup into the empty database at DATA_DIR or DATABASE_URL')
  .action(async (file: string) => (await import('./commands/restore')).restore(file));
addOperatorCommands(
  program.command('operator').description('call the server at SERVER_URL with OPERATOR_KEY, and print JSON'),
);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(terminalSafe(error.message));
  process.exit(1);
}
