import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { listenOnLoopback } from '../../../../scripts/lib/ports';
import { readSettings } from '../../settings';
import { CATALOGUE, Client, DOOR, inHours, ON_POSTGRES, PATIENT, startTestServer } from '../../testing';
import { startCommand, temporaryFolder } from '../../testing/command';

const OPERATOR_KEY = 'k'.repeat(32);
const FAILING_DISK = new URL('./failingDisk.mjs', import.meta.url);
const oneLine = (text) => ({ status: 1, stdout: '', stderr: expect.stringMatching(new RegExp(`^.*${text}.*\n$`)) });

describe.skipIf(ON_POSTGRES)('home-nursing', () => {
  test.each([
    [{ OPERATOR_KEY: ' ' }, 'OPERATOR_KEY is not set'],
    [{ OPERATOR_KEY: 'short' }, 'OPERATOR_KEY must be 32 characters or more'],
    [{ PORT: '80a' }, 'PORT must be a whole number'],
    [{ CODE_WEBHOOK_URL: 'gateway.test/sms' }, 'CODE_WEBHOOK_URL must be an http'],
    [{ ICE_SERVERS: 'stun:turn.test' }, 'ICE_SERVERS must be JSON'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
  ])('refuses the setting %j', (settings, message) => {
    expect(() => readSettings({ OPERATOR_KEY, ...settings })).toThrow(message);
  });

  test('serve says in one line what keeps it from starting', async () => {
    const squatter = createServer((request) => request.destroy()).on('clientError', (_error, socket) =>
      socket.destroy(),
    );
    const taken = new URL(await listenOnLoopback(squatter));
    onTestFinished(() => void squatter.close());
    const good = { OPERATOR_KEY, CODE_WEBHOOK_URL: taken.href, DATA_DIR: 'memory://', PORT: '0' };
    const serve = (changes) => startCommand(['serve'], { ...good, ...changes }).ended;

    expect(await serve({ CODE_WEBHOOK_URL: '' })).toEqual(oneLine('CODE_WEBHOOK_URL is not set'));
    expect(await serve({ PORT: taken.port })).toEqual(oneLine(`Port ${taken.port} is already in use`));
    expect(await serve({ DATABASE_URL: `postgres://${taken.host}/none` })).toEqual(
      oneLine("DATABASE_URL can't be used"),
    );
  });

  test('the demo prints what a nurse needs, keeps her work through kill -9, stops cleanly, and acknowledges no failed sync', async () => {
    const settings = { DATA_DIR: await temporaryFolder(), PORT: '0' };
    const first = startCommand(['demo', '--lang', 'zh'], settings);
    const url = await first.printed(/running at (\S+)/);
    const phone = await first.printed(/(\d{11}) +verified/);
    await new Client(url).ok('POST', '/auth/code', { phone });
    const code = await first.printed(/Sign-in code for \S+: (\d{6})/);
    const { token } = await new Client(url).ok('POST', '/auth/verify', { phone, code });
    const nurse = new Client(url, token);
    const [offer] = await nurse.list('/orders/matched');
    await nurse.ok('POST', `/orders/${offer.id}/accept`);
    expect(await first.printed(/patient's page: (\S+)/)).toContain(`${url}/patient#`);
    first.child.kill('SIGKILL');

    const second = startCommand(['demo', '--lang', 'zh'], settings);
    const again = new Client(await second.printed(/running at (\S+)/), token);
    expect(await again.list('/orders/active')).toMatchObject([{ id: offer.id, itemName: '伤口换药' }]);
    expect(await again.list('/orders/matched')).toHaveLength(10);
    second.child.kill('SIGTERM');
    expect(await second.ended).toMatchObject({ status: 0, stderr: '' });

    const third = startCommand(['demo', '--lang', 'zh'], { ...settings, NODE_OPTIONS: `--import=${FAILING_DISK}` });
    const onBadDisk = new Client(await third.printed(/running at (\S+)/), token);
    third.child.kill('SIGUSR2');
    await third.printed(/The disk has failed/);
    await expect(onBadDisk.ok('PUT', '/me', { radiusKm: 5 })).rejects.toThrow();
    expect(await third.ended).toMatchObject({ status: 1, stdout: expect.stringContaining('could not fsync') });
  });

  test("the operator's commands publish, verify, place, cancel, pay and settle", async () => {
    const [server, folder] = [await startTestServer(), await temporaryFolder()];
    onTestFinished(server.close);
    const settings = { SERVER_URL: server.url, OPERATOR_KEY: server.operatorKey };
    const run = (...args) => startCommand(['operator', ...args], settings).ended;
    const result = async (...args) => JSON.parse((await run(...args)).stdout);
    async function fileOf(text) {
      await writeFile(join(folder, 'input.json'), text);
      return join(folder, 'input.json');
    }
    const name = 'Li\u001b[2J\u009b\u202e';
    const nurse = await server.addNurse({ verification: 'pending', name });

    expect((await result('catalogue', await fileOf(`\ufeff${JSON.stringify(CATALOGUE)}\r\n`))).items).toHaveLength(4);
    const { stdout } = await run('verify', nurse.phone.replace(/^\+86(...)/, '$1 '));
    expect(JSON.parse(stdout)).toMatchObject({ name, verification: 'verified' });
    expect(stdout).toMatch(/^[\n -~]+$/);

    const order = { itemId: 'wound-dressing', ...PATIENT, ...DOOR, coordSystem: 'gcj02', requestedAt: inHours(5) };
    expect(await run('place', await fileOf('{"itemId":'))).toEqual(oneLine("can't be read as JSON"));
    expect(await run('place', await fileOf(JSON.stringify({ ...order, lat: 0, lng: 0 })))).toEqual(
      oneLine('missing position'),
    );
    const { id } = await result('place', await fileOf(JSON.stringify(order)));
    await nurse.accept(id);
    expect((await result('cancel', id, '--reason', 'Admitted')).state).toBe('cancelled');
    const earning = await result('pay', id, '--amount-cents', '5000');
    await run('settle', earning.id);
    expect(await result('earnings', '--state', 'settled')).toMatchObject([{ orderId: id, amountCents: 5000 }]);
  });
});
