import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { checklistEntry, photoEntry, completionEntry, UP_TO_START } from '../../../../../e2e/faults/entries';

import { ANSWERS, HOME, inHours, PATIENT } from '../../../../../e2e/support/samples';
import { eventually, OFFLINE, ONLINE, stageScenes } from './scene';

const sceneAfter = stageScenes();
const HOUR_MS = 3_600_000;
const STARTED = ['contact', 'depart', 'arrive', 'start'];
const NOT_AN_IMAGE = { type: 'photo', uri: `data:image/jpeg;base64,${btoa('not an image')}` };
const BLANK_SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300"/>';

const filesOn = (phone) => readdirSync(join(phone.folder, 'attachments'));
const draftsOn = async (phone) => (await phone.store.read('SELECT order_id FROM drafts')).map((row) => row.order_id);
const addDraft = (phone, nurse, orderId, name = 'checklist', value = '{}') =>
  phone.store.write(['INSERT INTO drafts VALUES (?, ?, ?, ?, ?)', nurse.id, orderId, name, value, Date.now()]);

/** The server measures Arrive from another place than the phone did. */
function moveArrival(call) {
  if (call.body.includes('"arrive"')) call.body = Buffer.from(JSON.stringify({ ...JSON.parse(call.body), ...HOME }));
}

describe('a refusal', () => {
  test('is kept with its reason through a restart, and holds up that visit alone', async () => {
    const { phone, visit, addVisit } = await sceneAfter('start');
    const other = await addVisit('accept');
    await visit.record(NOT_AN_IMAGE, checklistEntry());
    await visit.refused();
    await phone.start();
    await other.record(...UP_TO_START);
    await visit.record({ type: 'incident', kind: 'emergency_call', note: '120' });

    await other.synced();
    await eventually(() => expect(visit.statuses()).toEqual(['refused', 'unsynced']));
    expect(visit.view().photos).toMatchObject([{ status: 'refused', refusal: { code: 'bad_image' } }]);
    expect(await other.serverTimeline()).toEqual(STARTED);
    expect(await visit.serverTimeline()).toEqual(STARTED);
  });

  test('of Arrive is corrected by a new one with a note, at the same time, and the rest follows', async () => {
    const { phone, visit } = await sceneAfter('depart');
    phone.wire.spoil = moveArrival;
    await visit.record(...UP_TO_START.slice(2));
    const refused = await visit.refused();
    expect(refused.refusal.code).toBe('too_far');
    expect(visit.view().progress.state).toBe('in_service');

    await visit.correct(refused, { action: 'override', note: 'Indoors, weak signal' });
    await visit.synced();
    const { steps, flags } = await visit.serverRecord();
    expect(steps.map(({ step }) => step)).toEqual(STARTED);
    expect(steps[2].id).not.toBe(refused.item.id);
    expect(Date.parse(steps[2].at)).toBe(Date.parse(refused.item.at));
    expect(flags).toContain('arrive_override');
  });

  test('of a photo is set aside for the operator, and the visit completes without it', async () => {
    const { visit } = await sceneAfter('start');
    await visit.record(NOT_AN_IMAGE, await photoEntry(20));
    await visit.finish();
    await visit.correct(await visit.refused(), { action: 'set_aside', note: 'Broken file' });

    await visit.synced();
    const { order, attachments, incidents } = await visit.serverRecord();
    expect([order.state, attachments.length]).toEqual(['completed', 2]);
    expect(incidents).toMatchObject([{ kind: 'refused_upload', items: [{ base64: btoa('not an image') }] }]);
  });

  test('of the signature reopens the visit, to be signed again', async () => {
    const { visit } = await sceneAfter('checklist');
    await visit.complete(BLANK_SVG);
    const refused = await visit.refused();
    expect(refused.refusal.code).toBe('blank_signature');
    await visit.correct(refused, { action: 'set_aside', note: 'Blank' });
    expect(visit.view()).toMatchObject({ progress: { state: 'in_service', signatureIds: [] } });

    await visit.complete();
    await visit.synced();
    expect((await visit.serverRecord()).earning).toMatchObject({ state: 'pending' });
  });

  test('of an id that came before with other vitals overwrites nothing, and keeps both', async () => {
    const { nurse, phone, visit } = await sceneAfter('start');
    phone.wire.spoil = OFFLINE;
    await visit.record(checklistEntry());
    const { input } = visit.view().waiting[0].item;
    const payload = { answers: { ...ANSWERS, temperature: 38 } };
    await nurse.call('POST', `/orders/${visit.id}/steps`, { ...input, payload });
    phone.wire.spoil = ONLINE;
    const refused = await visit.refused();
    expect(refused.refusal.code).toBe('id_reused');

    await visit.correct(refused, { action: 'set_aside', note: 'Two versions' });
    await visit.synced();
    const { order, incidents } = await visit.serverRecord();
    expect(order.progress.answers.temperature).toBe(38);
    expect(incidents[0].items[0].input.payload.answers.temperature).toBe(36.5);
  });

  test('is handed to the operator with all that waits, which stays on the phone until the server has it', async () => {
    const { phone, visit } = await sceneAfter('depart');
    phone.wire.spoil = moveArrival;
    const photo = await photoEntry(20);
    await visit.record(...UP_TO_START.slice(2), photo);
    await visit.finish();
    const refused = await visit.refused();
    phone.wire.spoil = OFFLINE;
    await visit.correct(refused, { action: 'hand_over', note: 'Please check' });
    await visit.correct(refused, { action: 'hand_over', note: 'Please check' });
    await phone.start();
    expect([visit.view().underWay, visit.statuses().length, filesOn(phone).length]).toEqual([false, 4, 2]);

    phone.wire.spoil = ONLINE;
    await visit.synced();
    const { incidents, flags } = await visit.serverRecord();
    const evidence = incidents.flatMap(({ items }) => items ?? []);
    expect(evidence.map((item) => item.input?.step ?? item.type).join()).toBe(
      'arrive,start,checklist,complete,photo,signature',
    );
    expect(photo.uri).toBe(`data:image/jpeg;base64,${evidence[4].base64}`);
    expect(flags).toEqual(expect.arrayContaining(['refused_upload', 'cannot_finish']));
  });

  test('is what a photo gets when its file has gone, so that the visit is not stuck for ever', async () => {
    const { phone, visit } = await sceneAfter('start');
    phone.wire.spoil = OFFLINE;
    await visit.record(checklistEntry(), await photoEntry(20));
    rmSync(join(phone.folder, 'attachments', filesOn(phone)[0]));
    phone.wire.spoil = ONLINE;
    expect((await visit.refused()).refusal.code).toBe('bad_image');
  });
});

describe('accounts', () => {
  test('a 401 keeps five items, which another nurse neither sees nor sends, and her next sign-in uploads', async () => {
    const { backend, nurse, phone, visit } = await sceneAfter('accept');
    phone.wire.spoil = OFFLINE;
    await visit.record(...UP_TO_START, checklistEntry());
    phone.wire.spoil = () => 401;
    await eventually(() => expect(phone.account.get()).toBeNull());

    const other = await backend.readyNurse();
    const sent = [];
    phone.wire.spoil = ({ line, headers }) => void (headers.authorization.includes(other.token) && sent.push(line));
    phone.account.set({ nurseId: other.id, token: other.token });
    await phone.start();
    await phone.outbox.refreshAll();
    expect([phone.visits(), sent]).toEqual([[], ['GET /api/orders/active']]);
    expect(await phone.outbox.record(other.id, visit.id, checklistEntry('Not hers'))).toMatchObject({ ok: false });
    await phone.outbox.eraseNurse(other.id);

    phone.account.set({ nurseId: nurse.id, token: nurse.token });
    await visit.synced();
    expect((await visit.serverRecord()).steps.map(({ step }) => step)).toEqual([...STARTED, 'checklist']);
  });

  test('signing out keeps unsent items, a visit under way and their drafts, and erases the rest', async () => {
    const { nurse, phone, visit: done, addVisit } = await sceneAfter('start');
    await done.finish();
    await done.synced();
    const [underWay, unsent, upcoming] = [await addVisit('depart'), await addVisit('accept'), await addVisit('accept')];
    phone.account.set(null);
    await unsent.record(UP_TO_START[0]);
    for (const { id } of [done, underWay, unsent, upcoming, { id: 'consultation' }]) await addDraft(phone, nurse, id);
    await addDraft(phone, nurse, 'chat', 'unsent-messages', '[{"text":"Hello"}]');
    await phone.store.write(['INSERT INTO saved_copies VALUES (?, ?, ?, ?)', nurse.id, 'records', '[]', Date.now()]);
    expect(await phone.outbox.countUnsent(nurse.id)).toEqual({ items: 2, visitUnderWay: true });

    await phone.outbox.eraseNurse(nurse.id);
    await phone.start();
    expect([done, underWay, unsent, upcoming].map(({ view }) => Boolean(view()))).toEqual([false, true, true, false]);
    expect((await draftsOn(phone)).sort()).toEqual([underWay.id, unsent.id, 'chat'].sort());
    expect([filesOn(phone), await phone.store.read('SELECT * FROM saved_copies')]).toEqual([[], []]);
  });
});

describe('patient details', () => {
  test('leave the disk a day after the finished visit has synced, and never before it has', async () => {
    const { nurse, phone, visit } = await sceneAfter('start');
    await addDraft(phone, nurse, visit.id);
    await phone.store.write(['INSERT INTO saved_copies VALUES (?, ?, ?, ?)', nurse.id, 'list', PATIENT.patientName, 0]);
    phone.wire.spoil = OFFLINE;
    await visit.finish();
    async function sweepAfter(hours) {
      phone.clockAheadMs += hours * HOUR_MS;
      await phone.outbox.removeExpired();
      return [Boolean(visit.view()), filesOn(phone).length, (await draftsOn(phone)).length];
    }
    expect(await sweepAfter(1000)).toEqual([true, 1, 1]);

    phone.wire.spoil = ONLINE;
    await eventually(() => expect(visit.view().order.state).toBe('completed'));
    await visit.synced();
    expect(await sweepAfter(23)).toEqual([true, 1, 1]);
    expect(await sweepAfter(1)).toEqual([false, 0, 0]);
    const onDisk = ['store.db', 'store.db-wal'].map((name) => readFileSync(join(phone.folder, name), 'latin1')).join();
    expect(onDisk).not.toContain(PATIENT.patientName);
  });

  test("an unsent message and its picture never expire, and don't keep the visit's own pictures", async () => {
    const { nurse, phone, visit } = await sceneAfter('start');
    await visit.finish();
    await eventually(() => expect(visit.view().order.state).toBe('completed'));
    await visit.synced();
    await phone.images.keep({ nurseId: nurse.id, orderId: visit.id }, 'chat.jpg', (await photoEntry(20)).uri);
    await addDraft(phone, nurse, visit.id, 'unsent-messages', '[{"image":{"name":"chat.jpg"}}]');
    await addDraft(phone, nurse, 'consultation', 'summary');

    phone.clockAheadMs = 1000 * HOUR_MS;
    await phone.outbox.removeExpired();
    expect([visit.view(), await draftsOn(phone), filesOn(phone)]).toEqual([undefined, [visit.id], ['chat.jpg']]);
  });
});

test('a Complete that the rules refuse queues no signature, which still serves the next try', async () => {
  const { nurse, phone, visit } = await sceneAfter('start');
  const completion = await completionEntry(phone.outbox, visit.view().order);
  const verdict = await phone.outbox.record(nurse.id, visit.id, completion);
  expect([verdict.refusal.code, visit.view().waiting]).toEqual(['checklist_incomplete', []]);

  await visit.record(checklistEntry(), completion);
  await visit.synced();
  expect(await visit.serverTimeline()).toEqual([...STARTED, 'checklist Healing well', 'signature', 'complete']);
});

test('a full disk is reported, shows nothing as saved, and harms nothing that was', async () => {
  const { nurse, phone, visit } = await sceneAfter('start');
  phone.wire.spoil = OFFLINE;
  await visit.record(checklistEntry('Saved'));
  phone.sqlite.pragma('max_page_count = 1');
  const points = Array.from({ length: 2000 }, (_, index) => ({ at: inHours(index), ...HOME }));
  const saving = phone.outbox.record(nurse.id, visit.id, { type: 'route', points });
  await expect(saving).rejects.toMatchObject({ name: 'StoreFailure', kind: 'disk_full' });
  expect(visit.view().route).toEqual([]);

  phone.sqlite.pragma('max_page_count = 100000');
  phone.sqlite.exec("CREATE TRIGGER no_room BEFORE INSERT ON outbox BEGIN SELECT RAISE(FAIL, 'disk is full'); END");
  await expect(visit.record(await photoEntry(20))).rejects.toMatchObject({ kind: 'disk_full' });
  expect([visit.view().photos, filesOn(phone)]).toEqual([[], []]);

  phone.sqlite.exec('DROP TRIGGER no_room');
  await visit.record(checklistEntry('Saved later'));
  phone.wire.spoil = ONLINE;
  await visit.synced();
  expect(await visit.serverTimeline()).toEqual([...STARTED, 'checklist Saved', 'checklist Saved later']);
});
