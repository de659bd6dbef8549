/** Folds full-width characters to ASCII, and drops the invisible marks that pasting brings along. */
export function foldTyping(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .trim();
}

/** A code as people type or paste it: `１２３ ４５６` is `123456`. */
export function readDigits(typed: string): string {
  return foldTyping(typed).replace(/[\s-]/g, '');
}

/** Reads `36.5`, `36,5`, `36。5` and `３６．５` alike. `1,200` could be 1200 or 1.2, so it isn't guessed. */
export function readNumber(typed: string): number | 'not_a_number' | 'ambiguous' {
  const folded = foldTyping(typed);
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(folded)) return 'ambiguous';
  const plain = folded.replace(/\s*[,。]\s*/, '.');
  return /^-?(\d{1,15}\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : 'not_a_number';
}
