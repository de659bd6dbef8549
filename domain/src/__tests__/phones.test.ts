import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hidePhone, maskPhone } from '..';
import { phoneSchema } from '../schemas';

const PHONE = '+8613800138000';
const AS_TYPED = [
  '13800138000',
  '１３８ ００１３ ８０００',
  '+86 138-0013-8000',
  '0086 13800138000',
  '\u202d138 0013 8000\u202c',
];

test.each(AS_TYPED)('%s is read as E.164', (typed) => expect(phoneSchema.parse(typed)).toBe(PHONE));

test.each(['', '1380013', '1380013800', '138001380001234', 'call 13800138000', '1.38E+10'])(
  '"%s" is no phone number',
  (typed) => {
    expect(phoneSchema.safeParse(typed).success).toBe(false);
  },
);

test.each([...AS_TYPED, '(138) 0013.8000', '138 - 0013 - 8000', '幺三八零零幺三八零零零'])(
  '%s is hidden in a note',
  (typed) => {
    const shown = hidePhone(`Room 502, call ${typed} first`, PHONE);
    expect(shown).toMatch(/^Room 502, call .*138\*{4}8000.* first$/);
    expect(shown).not.toMatch(/0013|００１３|零幺三/);
  },
);

test.each([
  '一三八〇〇一三八○○○',
  '壹叁捌 零零壹參 捌零零零',
  '幺三八洞洞幺三八洞洞洞',
  '①③⑧⓪⓪①③⑧⓪⓪⓪',
  '𝟏𝟑𝟖𝟎𝟎𝟏𝟑𝟖𝟎𝟎𝟎',
  '138OO138ooo',
  '138      0013\r\n\r\n  8000',
  '１３８－００１３－８0零0',
])('%j leaves only the masked number', (typed) => {
  expect(hidePhone(`电话${typed}，五楼`, PHONE)).toBe('电话138****8000，五楼');
});

test('a number typed twice in a row is hidden twice', () => {
  expect(hidePhone('502, 13800138000/13800138000', PHONE)).toBe('502, 138****8000/138****8000');
});

test('a landline is hidden without its area code, and other numbers stay', () => {
  expect(hidePhone('Ring 6234 5678. Door code 8000.', '+862162345678')).toBe('Ring 21****5678. Door code 8000.');
  expect(maskPhone(PHONE)).toBe('138****8000');
});

test('no spacing of a number survives', () => {
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '.', '\n', '　', '—'), { minLength: 11, maxLength: 11 });
  const property = fc.property(fc.stringMatching(/^1[3-9]\d{9}$/), gaps, fc.string(), (digits, spacing, before) => {
    const typed = [...digits].map((digit, index) => digit + spacing[index]).join('');
    expect(hidePhone(before + typed, `+86${digits}`).replace(/[^\d*]/g, '')).not.toContain(digits.slice(3));
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});
