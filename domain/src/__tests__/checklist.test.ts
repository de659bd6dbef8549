import fc from 'fast-check';
import { expect, test } from 'vitest';

import { FIELD_TYPES, isSignature, readAnswer, readChecklist } from '..';

const field = (type) => ({ key: type, label: type, type, required: true, options: ['dry'] });
function outcome(type, typed) {
  const reading = readAnswer(field(type), typed);
  return reading.status === 'answered' ? (reading.alarming ? 'alarming' : 'normal') : reading.status;
}
const pressures = (...pairs) => pairs.map(([systolic, diastolic]) => ({ systolic, diastolic }));

test.each([
  ['temperature', [24.9, 45.1], [25, 35, 39.1, 45], [35.1, 39]],
  ['pulse', [19, 301], [20, 40, 131, 300], [41, 130]],
  ['respiration', [1, 81], [2, 8, 25, 80], [9, 24]],
  ['spo2', [39, 101], [40, 91], [92, 100]],
  [
    'bloodPressure',
    pressures([39, 20], [301, 80], [120, 19], [290, 201], [100, 100], [80, 120], [120, '']),
    pressures([40, 20], [90, 60], [180, 80], [170, 120], [300, 200]),
    pressures([91, 60], [179, 119]),
  ],
])('%s at the edges of possible and alarming', (type, impossible, alarming, normal) => {
  for (const value of impossible) expect(outcome(type, value)).toBe('refused');
  for (const value of alarming) expect(outcome(type, value)).toBe('alarming');
  for (const value of normal) expect(outcome(type, value)).toBe('normal');
});

test.each(['36.5', '36,5', '36。5', '３６．５', ' 36.5 '])('%s reads as 36.5', (typed) => {
  expect(readAnswer(field('temperature'), typed)).toMatchObject({ value: 36.5 });
});

test.each(['1,200', '1e3', '0x10', '3.6.5', 'NaN', true, []])('%j is not guessed at as a number', (typed) => {
  expect(outcome('number', typed)).toBe('refused');
});

test('an unticked step and a blank text are missing, zero is an answer, and an unknown key is refused', () => {
  const reading = readChecklist(['step', 'text', 'number'].map(field), { step: false, text: ' ', number: 0, other: 1 });
  expect(reading.missingKeys).toEqual(['step', 'text']);
  expect(reading.problems).toEqual([{ key: 'other', problem: { reason: 'unknown_field' } }]);
});

test('whatever is typed, the clean answers read back unchanged', () => {
  const fields = FIELD_TYPES.map(field);
  const value = fc.oneof(fc.jsonValue(), fc.integer({ min: 0, max: 150 }).map(String));
  const property = fc.property(fc.dictionary(fc.constantFrom(...FIELD_TYPES), value), (typed) => {
    const { answers } = readChecklist(fields, typed);
    expect(readChecklist(fields, answers)).toMatchObject({ answers, problems: [] });
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});

test('a blank pad or a dot is no signature', () => {
  const signed = (inkWidth, inkHeight) => isSignature({ inkWidth, inkHeight, padWidth: 600, padHeight: 300 });
  expect([signed(0, 0), signed(8, 8), signed(200, 60)]).toEqual([false, false, true]);
});
