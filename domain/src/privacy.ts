const CHINA_CODE = '+86';

const DIGIT_FORMS = ['〇零', '一幺壹', '二两贰', '三叁', '四肆', '五伍', '六陆', '七柒', '八捌', '九玖'];
const BETWEEN_DIGITS = '[^\\p{L}\\p{N}]{0,4}';

/** The digits that single out the line, without China's country code. */
function ownDigits(phone: string): string {
  return phone.startsWith(CHINA_CODE) ? phone.slice(CHINA_CODE.length) : phone.slice(1);
}

/** `+8613800138000` is `138****8000`. */
export function maskPhone(phone: string): string {
  const digits = ownDigits(phone);
  return `${digits.slice(0, Math.min(3, Math.max(0, digits.length - 8)))}****${digits.slice(-4)}`;
}

function anyFormOf(digit: string): string {
  return `[${digit}${String.fromCharCode(0xff10 + Number(digit))}${DIGIT_FORMS[Number(digit)]}]`;
}

/** Masks an E.164 number wherever it was typed into a text, however it was spaced or written. */
export function hidePhone(text: string, phone: string): string {
  // A landline is often given without its area code, so the last seven digits are enough to recognise it.
  const forms = [...ownDigits(phone)].map(anyFormOf);
  const lead = forms.slice(0, -7).reduce((before, form) => `(?:${before}${form}${BETWEEN_DIGITS})?`, '');
  return text.replace(new RegExp(lead + forms.slice(-7).join(BETWEEN_DIGITS), 'gu'), maskPhone(phone));
}
