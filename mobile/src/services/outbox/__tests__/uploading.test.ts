import { renameSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { checklistEntry, photoEntry, stepEntry, UP_TO_START } from '../../../../../e2e/faults/entries';

import { DOOR, inHours } from '../../../../../e2e/support/samples';
import { eventually, OFFLINE, once, ONLINE, stageScenes } from './scene';

const sceneAfter = stageScenes();
const STARTED = ['contact', 'depart', 'arrive', 'start'];
const FINISHED = ['checklist Healing well', 'signature', 'complete'];
const threePhotos = () => Promise.all([20, 40, 60].map(photoEntry));
const SLOW = { pacing: { firstRetryMs: 600_000, longestRetryMs: 600_000, routeBatchMs: 600_000, afterTapMs: 0 } };

function gate() {
  const door = { isReached: false };
  const opened = new Promise((resolve) => (door.open = resolve));
  door.hold = () => ((door.isReached = true), opened);
  door.reached = () => eventually(() => expect(door.isReached).toBe(true));
  return door;
}

describe('without a connection', () => {
  test('Offline step sync', async () => {
    const { phone, visit } = await sceneAfter('start', SLOW);
    phone.wire.spoil = OFFLINE;
    await visit.record(...(await threePhotos()), checklistEntry());
    await eventually(() => expect(visit.statuses()).toEqual(Array(4).fill('unsynced')));
    const shown = visit.view().timeline.map(({ id }) => id);

    phone.wire.spoil = ONLINE;
    phone.outbox.retryNow();
    await visit.synced();
    await phone.outbox.refreshAll();

    expect(await visit.serverTimeline()).toEqual([...STARTED, 'photo 1', 'photo 2', 'photo 3', FINISHED[0]]);
    expect(visit.view().timeline.map(({ id, status }) => [id, status])).toEqual(shown.map((id) => [id, 'synced']));
  });

  test('an accepted order is all that a visit needs, through a cold start after every step', async () => {
    const { backend, nurse, newPhone } = await sceneAfter('complete');
    const phone = await newPhone(nurse);
    phone.wire.spoil = OFFLINE;
    const { id } = await backend.placeOrder();
    await phone.outbox.keepOrder(nurse.id, await nurse.call('POST', `/orders/${id}/accept`, {}));

    const states = [];
    for (const entry of UP_TO_START) {
      await phone.outbox.record(nurse.id, id, entry);
      await phone.start();
      states.push(phone.visit(id).progress.state);
    }
    expect(states).toEqual(['contacted', 'en_route', 'arrived', 'in_service']);
    expect(phone.visit(id).order.address).toContain('Sample Road');
  });

  test('a cancellation waits and then arrives', async () => {
    const { phone, visit } = await sceneAfter('arrive');
    phone.wire.spoil = OFFLINE;
    await visit.record({ type: 'cancel', reason: 'Nobody home' });
    expect(visit.view()).toMatchObject({ finished: true, underWay: false });

    phone.wire.spoil = ONLINE;
    await visit.synced();
    await phone.outbox.refreshAll();
    expect(visit.view().timeline.filter(({ type }) => type === 'cancel')).toMatchObject([{ reason: 'Nobody home' }]);
    expect((await visit.serverRecord()).order.state).toBe('cancelled');
  });

  test('three photos upload after the documents folder has moved', async () => {
    const { phone, visit } = await sceneAfter('start');
    phone.wire.spoil = OFFLINE;
    await visit.record(...(await threePhotos()));
    phone.kill();
    renameSync(phone.folder, (phone.folder += '-moved'));
    phone.wire.spoil = ONLINE;
    await phone.start();

    await visit.synced();
    expect(await visit.serverTimeline()).toEqual([...STARTED, 'photo 1', 'photo 2', 'photo 3']);
  });
});

describe('on a bad connection', () => {
  test.each(['drop-request', 'drop-reply', 'double', 'wifi-login', 429, 500])(
    'Complete meets %s: one earning',
    async (fault) => {
      const { nurse, phone, visit } = await sceneAfter('start');
      const spoilComplete = once(/steps/, fault);
      phone.wire.spoil = (call) => (call.body.includes('"complete"') ? spoilComplete(call) : undefined);
      await visit.finish();

      await eventually(() => expect(visit.view().earning).toMatchObject({ state: 'pending' }));
      await visit.synced();
      expect(await visit.serverTimeline()).toEqual([...STARTED, ...FINISHED]);
      expect((await nurse.call('GET', '/earnings')).items).toHaveLength(1);
    },
  );

  test('a photo added during a sync is unsynced until the server has it', async () => {
    const { phone, visit } = await sceneAfter('start');
    const [first, second] = [gate(), gate()];
    phone.wire.spoil = once(/attachments/, first.hold);
    await visit.record(await photoEntry(20));
    await first.reached();
    await visit.record(await photoEntry(40));
    const statuses = () => visit.view().photos.map(({ status }) => status);
    expect(statuses()).toEqual(['uploading', 'unsynced']);

    phone.wire.spoil = once(/attachments/, second.hold);
    first.open();
    await second.reached();
    expect(statuses()).toEqual(['synced', 'uploading']);
    second.open();
    await eventually(() => expect(statuses()).toEqual(['synced', 'synced']));
  });

  test('a record that was fetched before a step and arrives after it moves nothing backwards', async () => {
    const { phone, visit } = await sceneAfter('contact');
    const slowReply = gate();
    phone.wire.spoil = once(/GET/, slowReply.hold);
    const stale = phone.outbox.refreshVisit(visit.id);
    await slowReply.reached();
    await visit.record(UP_TO_START[1]);
    await eventually(() => expect(visit.view().order.state).toBe('en_route'));

    slowReply.open();
    await stale;
    expect(visit.view().progress.state).toBe('en_route');
  });

  test('an item whose reply was lost shows once', async () => {
    const { phone, visit } = await sceneAfter('start');
    const reply = gate();
    phone.wire.spoil = once(/attachments/, reply.hold);
    await visit.record(await photoEntry(20));
    await reply.reached();
    await phone.outbox.refreshVisit(visit.id);

    expect(visit.view().photos).toHaveLength(1);
    expect(visit.view().progress.photoIds).toHaveLength(1);
  });

  test('reconnecting gives up a request that hangs, and sends it again', async () => {
    const { phone, visit } = await sceneAfter('contact', { ...SLOW, timeoutMs: 600_000 });
    const never = gate();
    phone.wire.spoil = once(/steps/, never.hold);
    await visit.record(UP_TO_START[1]);
    await never.reached();

    phone.clockAheadMs = 5000;
    phone.outbox.retryNow();
    await visit.synced();
    expect(await visit.serverTimeline()).toEqual(['contact', 'depart']);
  });

  test('route points delay no step, and an incident waits behind nothing', async () => {
    const { phone, visit } = await sceneAfter('depart');
    phone.wire.spoil = ({ line }) => (/route|attachments/.test(line) ? 503 : undefined);
    await visit.record({ type: 'route', points: [{ at: inHours(0), ...DOOR }] }, UP_TO_START[2], UP_TO_START[3]);
    await visit.record(await photoEntry(20), { type: 'incident', kind: 'emergency_call', note: '120' });

    await eventually(async () => {
      const expected = { order: { state: 'in_service' }, incidents: [{ note: '120' }], route: [], attachments: [] };
      expect(await visit.serverRecord()).toMatchObject(expected);
    });
  });

  test('a long route goes in batches that the server allows, and the rest goes when the visit ends', async () => {
    const { phone, visit } = await sceneAfter('depart', SLOW);
    const points = Array.from({ length: 1203 }, (_, index) => ({ at: inHours(index / 3600 - 1), ...DOOR }));
    let batches = 0;
    phone.wire.spoil = ({ line }) => void (batches += Number(line.endsWith('/route')));
    await visit.record({ type: 'route', points: points.slice(0, 1200) });
    await eventually(async () => expect((await visit.serverRecord()).route).toHaveLength(1200));
    for (const point of points.slice(1200)) await visit.record({ type: 'route', points: [point] });
    await visit.record({ type: 'cancel', reason: 'Nobody home' });

    await visit.synced();
    expect((await visit.serverRecord()).route).toHaveLength(1203);
    expect(batches).toBeLessThanOrEqual(5);
  });

  test('a backlog of 10 visits with 9 photos each drains with one photo in memory at a time', async () => {
    const { phone, visit, addVisit } = await sceneAfter('start', SLOW);
    const visits = [visit];
    while (visits.length < 10) visits.push(await addVisit('start'));
    const photos = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8, 9].map((number) => photoEntry(number * 20)));
    const account = phone.account.get();
    phone.account.set(null);
    for (const { record } of visits) await record(...photos);

    const counts = { read: 0, answered: 0, mostHeld: 0 };
    phone.onImageRead = () => (counts.mostHeld = Math.max(counts.mostHeld, ++counts.read - counts.answered));
    phone.wire.spoil = ({ line }) => (line.endsWith('/attachments') ? async () => counts.answered++ : undefined);
    phone.account.set(account);
    for (const { synced } of visits) await synced();

    expect(counts).toEqual({ read: 90, answered: 90, mostHeld: 1 });
  });
});

describe('while she was away', () => {
  test('the operator cancelled: her care is kept and flagged, earns nothing, and she is told', async () => {
    const { backend, phone, visit } = await sceneAfter('accept');
    phone.wire.spoil = OFFLINE;
    await visit.record(...UP_TO_START);
    await visit.finish();
    await backend.cancelOrder(visit.id);
    phone.wire.spoil = ONLINE;

    await visit.synced();
    await eventually(() => expect(visit.view()).toMatchObject({ cancelledByOperator: true, earning: null }));
    expect(await visit.serverTimeline()).toEqual([...STARTED, ...FINISHED]);
    const { order, flags, earning } = await visit.serverRecord();
    expect([order.state, flags, earning]).toEqual(['cancelled', ['uploaded_after_cancel'], null]);
  });

  test("her phone's clock was a day ahead, then put right: steps keep their order, and are flagged", async () => {
    const { phone, visit } = await sceneAfter('accept');
    phone.wire.spoil = OFFLINE;
    phone.clockAheadMs = 24 * 3_600_000;
    await visit.record(...UP_TO_START.slice(0, 2));
    phone.clockAheadMs = 0;
    await visit.record(...UP_TO_START.slice(2));
    await phone.start();
    phone.wire.spoil = ONLINE;

    await visit.synced();
    expect(await visit.serverTimeline()).toEqual(STARTED);
    expect((await visit.serverRecord()).flags).toContain('implausible_time');
  });

  test("a new phone carries on from the server's record", async () => {
    const { nurse, visit, newPhone } = await sceneAfter('start');
    await visit.record(await photoEntry(20), checklistEntry());
    await visit.synced();

    const phone = await newPhone(nurse);
    await phone.outbox.refreshAll();
    expect(phone.visit(visit.id)).toMatchObject({
      underWay: true,
      progress: { state: 'in_service', answers: { temperature: 36.5 } },
      photos: [{ status: 'synced' }],
    });
  });
});

test('a double tap records one step', async () => {
  const { nurse, phone, visit } = await sceneAfter('accept');
  const reschedule = stepEntry({ step: 'contact', payload: { outcome: 'reschedule', note: 'Asleep' } });
  for (const entry of [reschedule, ...UP_TO_START, checklistEntry()]) {
    await Promise.all([1, 2, 3].map(() => phone.outbox.record(nurse.id, visit.id, entry)));
  }

  await visit.synced();
  expect(await visit.serverTimeline()).toEqual(['contact', ...STARTED, FINISHED[0]]);
});
