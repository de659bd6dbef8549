const CHINA_CODE = '+86';

/** Besides what Unicode folds to a digit, such as `１` and `①`: Chinese numerals as written and spoken, and look-alikes. */
const DIGIT_FORMS = [
  '0〇零洞○oO',
  '1一幺壹',
  '2二两兩贰貳',
  '3三叁參',
  '4四肆',
  '5五伍',
  '6六陆陸',
  '7七柒拐',
  '8八捌',
  '9九玖勾',
];
const DIGIT = new RegExp(`[\\p{N}${DIGIT_FORMS.join('')}]`, 'gu');
/** Digits with nothing but spacing or punctuation between them. */
const DIGIT_RUN = new RegExp(`${DIGIT.source}(?:[^\\p{L}\\p{N}○]{0,20}${DIGIT.source})+`, 'gu');
/** A landline is often given without its area code, so its last digits are enough to recognise a number. */
const TELLING_DIGITS = 7;

/** The digits that single out the line, without China's country code. */
function ownDigits(phone: string): string {
  return phone.startsWith(CHINA_CODE) ? phone.slice(CHINA_CODE.length) : phone.slice(1);
}

function valueOf(digit: string): string {
  const value = DIGIT_FORMS.findIndex((forms) => forms.includes(digit.normalize('NFKC')));
  return value < 0 ? '?' : String(value);
}

/** `+8613800138000` is `138****8000`. */
export function maskPhone(phone: string): string {
  const digits = ownDigits(phone);
  return `${digits.slice(0, Math.min(3, Math.max(0, digits.length - 8)))}****${digits.slice(-4)}`;
}

/** Masks an E.164 number wherever it was typed into a text, however it was spaced or written. */
export function hidePhone(text: string, phone: string): string {
  const digits = ownDigits(phone);
  return text.replace(DIGIT_RUN, (run) => {
    const typed = [...run.matchAll(DIGIT)];
    const values = typed.map(([digit]) => valueOf(digit)).join('');
    let shown = run;
    // From the right, so that a replacement doesn't move the places still to come.
    for (let end = values.length; end > 0; end--) {
      let length = digits.length;
      while (length >= TELLING_DIGITS && !values.endsWith(digits.slice(-length), end)) length--;
      if (length < TELLING_DIGITS) continue;
      const [first, last] = [typed[end - length]!, typed[end - 1]!];
      shown = shown.slice(0, first.index) + maskPhone(phone) + shown.slice(last.index + last[0].length);
      end -= length - 1;
    }
    return shown;
  });
}
