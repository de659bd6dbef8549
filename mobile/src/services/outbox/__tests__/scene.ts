import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';

import { describeTimeline } from '../../../../../e2e/faults/audit';
import { checklistEntry, completionEntry } from '../../../../../e2e/faults/entries';
import { startBackend } from '../../../../../e2e/faults/servers';
import { TestPhone } from '../../../../../e2e/faults/testPhone';
import { startWire } from '../../../../../e2e/faults/wire';

import { inHours } from '../../../../../e2e/support/samples';

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 10 });
export const OFFLINE = () => 'drop-request';
export const ONLINE = () => undefined;

/** Spoils the first call that matches. */
export function once(pattern, fault) {
  let isSpent = false;
  return ({ line }) => {
    if (isSpent || !pattern.test(line)) return undefined;
    isSpent = true;
    return fault;
  };
}

/** Starts the real server for a test file. Each scene is a new nurse with a new phone. */
export function stageScenes() {
  let running;
  const phones = [];
  beforeAll(async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    running = await startBackend('embedded');
  });
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.discard())));
  afterAll(() => running.stop());

  async function newPhone(nurse, settings = {}) {
    const phone = Object.assign(new TestPhone(await startWire(running.backend.server.url)), settings);
    phones.push(phone);
    phone.account.set({ nurseId: nurse.id, token: nurse.token });
    await phone.start();
    return phone;
  }

  return async (lastStep, settings) => {
    const { backend } = running;
    const nurse = await backend.readyNurse();
    const phone = await newPhone(nurse, settings);
    let visitCount = 0;

    async function addVisit(step) {
      const { id } = await backend.orderAfter(step, nurse, { requestedAt: inHours(2 + 2 * visitCount++) });
      await phone.outbox.refreshVisit(id);
      const view = () => phone.visit(id);
      const serverRecord = () => backend.operator('GET', `/operator/orders/${id}`);
      async function record(...entries) {
        for (const entry of entries) expect(await phone.outbox.record(nurse.id, id, entry)).toMatchObject({ ok: true });
      }
      const complete = async (signatureSvg) => record(await completionEntry(phone.outbox, view().order, signatureSvg));
      return {
        id,
        view,
        record,
        complete,
        serverRecord,
        finish: () => record(checklistEntry()).then(complete),
        statuses: () => view().waiting.map(({ status }) => status),
        synced: () => eventually(() => expect(view().waiting).toEqual([])),
        refused: () =>
          eventually(() => {
            const waiting = view().waiting.find(({ refusal }) => refusal);
            expect(waiting).toBeDefined();
            return waiting;
          }),
        correct: ({ item }, correction) => phone.outbox.correct(nurse.id, id, item.id, correction),
        serverTimeline: async () => describeTimeline(backend, nurse, await nurse.call('GET', `/records/${id}`)),
      };
    }

    return { backend, nurse, phone, newPhone, addVisit, visit: await addVisit(lastStep) };
  };
}
