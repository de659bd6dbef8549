import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { Client, inHours, makeJpeg, ON_POSTGRES, startTestServer } from '../../testing';
import { startCommand, temporaryFolder } from '../../testing/command';
import { BACKED_UP_TABLES } from '../format';
import { restoreBackup } from '../restore';

test('every table is backed up, but for those that are passing or derived', async () => {
  const { context, close } = await startTestServer();
  onTestFinished(close);
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(context.db);
  const left = rows.map(({ tablename }) => tablename).filter((name) => !BACKED_UP_TABLES.includes(name));
  expect(left.sort()).toEqual([
    'allowances',
    'earning_months',
    'kysely_migration',
    'kysely_migration_lock',
    'sign_in_codes',
    'socket_io_attachments',
  ]);
});

const serverOn = (kind) => startTestServer(kind === 'embedded' ? { dataDir: 'memory://' } : {});
const MOVES = ON_POSTGRES
  ? ['PostgreSQL to PostgreSQL', 'PostgreSQL to embedded', 'embedded to PostgreSQL']
  : ['embedded to embedded'];

test.each(MOVES)('a running server restores whole, from %s', async (move) => {
  const [source, target] = await Promise.all(move.split(' to ').map(serverOn));
  for (const server of [source, target]) onTestFinished(server.close);
  const [nurse, done, underWay] = [await source.addNurse(), await source.placeOrder(), await source.placeOrder()];
  await nurse.drive(done.id, 'completed');
  await nurse.drive(underWay.id, 'in_service');
  await nurse.upload(underWay.id, 'photo', await makeJpeg(), { id: 'photo' });
  const evidence = { id: 'odd', at: inHours(0), kind: 'refused_upload', items: ['\0 \ud83d \\ " \u2028 伤口'] };
  await nurse.ok('POST', `/orders/${underWay.id}/incidents`, evidence);
  const say = async (client, id) =>
    (await client.listen()).socket.emitWithAck('message:send', { id, orderId: underWay.id, text: '你好' });
  const firstMessage = await say(nurse, 'first');
  const open = await source.placeOrder();

  const file = join(await temporaryFolder(), 'backup.gz');
  const settings = { SERVER_URL: source.url, OPERATOR_KEY: source.operatorKey };
  expect((await startCommand(['operator', 'backup', file], settings).ended).status).toBe(0);

  const { db } = target.context;
  await expect(restoreBackup(db, file)).rejects.toThrow('already holds data');
  await sql`truncate service_terms cascade`.execute(db);
  await writeFile(`${file}.cut`, (await readFile(file)).subarray(0, -20));
  await expect(restoreBackup(db, `${file}.cut`)).rejects.toThrow('cut short');
  await expect(restoreBackup(db, `${file}.missing`)).rejects.toThrow('no such file');
  expect(gunzipSync(await readFile(file)).toString()).not.toContain('\u2028');
  await restoreBackup(db, file);

  const restored = new Client(target.url, nurse.token);
  const paths = [
    '/me',
    '/catalogue',
    '/orders/matched',
    '/earnings',
    '/attachments/photo',
    `/records/${done.id}`,
    `/records/${underWay.id}`,
  ];
  for (const path of paths) expect(await restored.ok('GET', path)).toEqual(await nurse.ok('GET', path));
  await restored.ok('POST', `/orders/${open.id}/accept`);
  expect((await say(restored, 'second')).data.sequence).toBeGreaterThan(firstMessage.data.sequence);
});
