import { advanceVisit, JUST_ACCEPTED, ORDER_STATES } from '@home-nursing/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { ANSWERS, CATALOGUE, DOOR, inHours, makeJpeg, makeSignature, startTestServer, stepInput } from '../../testing';

const server = await startTestServer();
afterAll(server.close);

const plan = { address: DOOR, checklist: CATALOGUE.templates[0].fields };
const files = { photo: await makeJpeg(), signature: await makeSignature() };
const STEP_AFTER = { accepted: 'contact', contacted: 'depart', en_route: 'arrive', arrived: 'start' };
const IN_SERVICE = ['checklist', 'checklist', 'signature', 'signature', 'complete', 'complete', 'photo'];

// Mostly a sensible move, so that sequences get far, and otherwise any move at all.
const anyMove = fc.record({
  isSensible: fc.integer({ min: 0, max: 9 }).map((roll) => roll > 1),
  inService: fc.constantFrom(...IN_SERVICE),
  wild: fc.constantFrom(...Object.values(STEP_AFTER), ...IN_SERVICE, 'cancel'),
  position: fc.constantFrom(DOOR, DOOR, { lat: DOOR.lat + 0.02, lng: DOOR.lng }, { lat: null, lng: null }),
  note: fc.constantFrom(undefined, '', 'A note'),
  outcome: fc.constantFrom('confirmed', 'confirmed', 'reschedule'),
  answers: fc.constantFrom(
    ANSWERS,
    ANSWERS,
    { ...ANSWERS, temperature: '37,2' },
    { ...ANSWERS, waste: false },
    { temperature: 99 },
  ),
  signature: fc.constantFrom(-1, -1, 0, 99),
});

test('random sequences: the phone and the server agree, nothing moves back, and nothing completes unsigned', async () => {
  const nurse = await server.addNurse();
  let completions = 0;

  const property = fc.asyncProperty(fc.array(anyMove, { minLength: 14, maxLength: 22 }), async (moves) => {
    const { id } = await server.placeOrder();
    await nurse.drive(id, 'accepted');
    const signatureIds = [];
    let progress = JUST_ACCEPTED;

    function play({ isSensible, inService, wild, position, note, outcome, answers, signature }, itemId) {
      const name = isSensible ? (STEP_AFTER[progress.state] ?? inService) : wild;
      if (name === 'cancel') {
        return [
          { type: name },
          nurse.send('POST', `/orders/${id}/cancel`, { id: itemId, at: inHours(0), reason: 'Ill' }),
        ];
      }
      if (name === 'signature') signatureIds.push(itemId);
      if (name in files)
        return [{ type: name, attachmentId: itemId }, nurse.upload(id, name, files[name], { id: itemId })];
      const payload = { outcome, note, overrideNote: note, answers, signatureId: signatureIds.at(signature) };
      const input = stepInput(name, payload, position);
      return [{ type: 'step', input }, nurse.send('POST', `/orders/${id}/steps`, input)];
    }

    for (const [index, move] of moves.entries()) {
      const [event, reply] = play(move, `${id}-${index}`);
      const verdict = advanceVisit(plan, progress, event);
      expect((await reply).body.code).toBe(verdict.ok ? undefined : verdict.refusal.code);
      const order = await nurse.ok('GET', `/orders/${id}`);
      expect(order.progress).toEqual(verdict.ok ? verdict.progress : progress);
      expect(ORDER_STATES.indexOf(order.state)).toBeGreaterThanOrEqual(ORDER_STATES.indexOf(progress.state));
      if (progress.state === 'completed') expect(order.state).toBe('completed');
      progress = order.progress;
    }

    // Judged from the stored record alone, without the state machine.
    const { order, steps, attachments, earning } = await nurse.ok('GET', `/records/${id}`);
    expect(earning !== null).toBe(order.state === 'completed');
    if (order.state !== 'completed') return;
    completions++;
    expect(steps.map(({ step }) => step).join(' ')).toMatch(/^(contact )+depart arrive start (checklist )+complete$/);
    const signed = attachments.find(
      (file) => file.kind === 'signature' && file.id === steps.at(-1).payload.signatureId,
    );
    const checklists = steps.filter(({ step }) => step === 'checklist');
    const seenBySigner = checklists.findLast(({ sequence }) => sequence < signed.sequence).payload.answers;
    expect(checklists.at(-1).payload.answers).toEqual(seenBySigner);
    for (const { key } of plan.checklist.filter(({ required }) => required)) expect(seenBySigner[key]).toBeTruthy();
  });

  await fc.assert(property, { seed: 4, numRuns: 50 });
  expect(completions).toBeGreaterThan(4);
});
