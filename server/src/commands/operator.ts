import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { COORD_SYSTEMS, foldTyping, readNumber, type Nurse } from '@home-nursing/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';

import { describeError, SetupError } from '../errors';
import { callAsOperator, listAsOperator, printJson, readJsonFile, requestAsOperator } from './operatorClient';

const segment = encodeURIComponent;

async function show(method: string, path: string, body?: unknown): Promise<void> {
  printJson(await callAsOperator(method, path, body));
}

const showList = (path: string) => async (filters: Record<string, string>) =>
  printJson(await listAsOperator(path, filters));

function asNumber(typed: string): number {
  const value = readNumber(typed);
  if (typeof value !== 'number') throw new InvalidArgumentError('Write a plain number, such as 1200 or 31.23.');
  return value;
}

/** Takes a nurse's id, or her phone number as people type it. */
async function nursePath(idOrPhone: string): Promise<string> {
  if (/\p{L}/u.test(foldTyping(idOrPhone))) return `/nurses/${segment(idOrPhone)}`;
  const [nurse] = await listAsOperator<Nurse>('/nurses', { phone: idOrPhone });
  if (!nurse) throw new SetupError(`No nurse has signed in with the phone number ${idOrPhone}.`);
  return `/nurses/${nurse.id}`;
}

/** The file appears only once it is whole, so a failed download never replaces a good one. */
async function download(path: string, file: string): Promise<void> {
  const { body } = await requestAsOperator('GET', path);
  const draft = `${file}.partial`;
  try {
    await pipeline(body!, createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw new SetupError(`${file} couldn't be saved: ${describeError(error)}`);
  }
  console.log(`Saved ${file}`);
}

function addNurseCommands(operator: Command): void {
  operator
    .command('nurses')
    .description('list nurses')
    .option('--verification <state>', 'pending, verified or rejected')
    .action(showList('/nurses'));
  for (const [name, verification] of Object.entries({ verify: 'verified', reject: 'rejected' })) {
    operator
      .command(`${name} <nurse>`)
      .description(`mark a nurse as ${verification}, by id or phone number`)
      .action(async (nurse: string) => show('PUT', `${await nursePath(nurse)}/verification`, { verification }));
  }
  operator
    .command('home <nurse>')
    .description("set a nurse's home")
    .requiredOption('--lat <degrees>', 'latitude', asNumber)
    .requiredOption('--lng <degrees>', 'longitude', asNumber)
    .addOption(new Option('--coord-system <system>').choices(COORD_SYSTEMS).makeOptionMandatory())
    .action(async (nurse: string, position: object) => show('PUT', `${await nursePath(nurse)}/home`, position));
}

function addOrderCommands(operator: Command): void {
  operator
    .command('place <file>')
    .description('place the order in a JSON file (- for standard input)')
    .action(async (file: string) => show('POST', '/orders', await readJsonFile(file)));
  operator
    .command('orders')
    .description('list orders')
    .option('--state <state>', 'only orders in this state')
    .option('--flagged', 'only orders that need a look')
    .action(showList('/orders'));
  operator
    .command('order <id>')
    .description("show an order's whole record")
    .action((id: string) => show('GET', `/orders/${segment(id)}`));
  operator
    .command('image <order> <attachment> <file>')
    .description("save one of a record's images")
    .action((order: string, id: string, file: string) =>
      download(`/orders/${segment(order)}/attachments/${segment(id)}`, file),
    );
  operator
    .command('cancel <id>')
    .description('cancel an unfinished order')
    .requiredOption('--reason <text>', 'shown to the nurse')
    .action((id: string, body: object) => show('POST', `/orders/${segment(id)}/cancel`, body));
  operator
    .command('pay <id>')
    .description('pay for care given on a cancelled order')
    .requiredOption('--amount-cents <cents>', '5000 is ¥50.00', asNumber)
    .action((id: string, body: object) => show('POST', `/orders/${segment(id)}/pay`, body));
}

function addEarningCommands(operator: Command): void {
  operator
    .command('earnings')
    .description('list earnings')
    .option('--state <state>', 'pending, settled or reversed')
    .option('--nurse-id <id>', "only this nurse's")
    .action(showList('/earnings'));
  for (const [move, description] of Object.entries({
    settle: 'mark an earning as paid',
    reverse: 'reverse an earning, for good',
  })) {
    operator
      .command(`${move} <earning>`)
      .description(description)
      .action((id: string) => show('POST', `/earnings/${segment(id)}/${move}`));
  }
}

export function addOperatorCommands(operator: Command): void {
  operator
    .command('catalogue <file>')
    .description('replace the catalogue with a JSON file (- for standard input)')
    .action(async (file: string) => show('PUT', '/catalogue', await readJsonFile(file)));
  addNurseCommands(operator);
  addOrderCommands(operator);
  addEarningCommands(operator);
  operator
    .command('backup <file>')
    .description('save a backup of the running server')
    .action((file: string) => download('/backup', file));
}
