const CHINA_CODE = '+86';

const DIGIT_FORMS = [
  '0０〇零',
  '1１一幺壹',
  '2２二两贰',
  '3３三叁',
  '4４四肆',
  '5５五伍',
  '6６六陆',
  '7７七柒',
  '8８八捌',
  '9９九玖',
];
const DIGIT = new RegExp(`[${DIGIT_FORMS.join('')}]`, 'g');
/** Digits with nothing but a little spacing or punctuation between them. */
const DIGIT_RUN = new RegExp(`${DIGIT.source}(?:[^\\p{L}\\p{N}]{0,4}${DIGIT.source})+`, 'gu');
/** A landline is often given without its area code, so its last digits are enough to recognise a number. */
const TELLING_DIGITS = 7;

/** The digits that single out the line, without China's country code. */
function ownDigits(phone: string): string {
  return phone.startsWith(CHINA_CODE) ? phone.slice(CHINA_CODE.length) : phone.slice(1);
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
    const values = typed.map(([digit]) => DIGIT_FORMS.findIndex((forms) => forms.includes(digit))).join('');
    let shown = run;
    // From the right, so that a replacement doesn't move the places still to come.
    for (let end = values.length; end > 0; end--) {
      let length = digits.length;
      while (length >= TELLING_DIGITS && !values.endsWith(digits.slice(-length), end)) length--;
      if (length < TELLING_DIGITS) continue;
      shown = shown.slice(0, typed[end - length]!.index) + maskPhone(phone) + shown.slice(typed[end - 1]!.index + 1);
      end -= length - 1;
    }
    return shown;
  });
}
