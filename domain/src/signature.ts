/** The box around a signature's ink, and the pad that it was drawn on, in the same unit. */
export interface InkExtent {
  inkWidth: number;
  inkHeight: number;
  padWidth: number;
  padHeight: number;
}

const SMALLEST_SHARE_OF_PAD = 0.1;

/** False for a blank pad or a dot. The phone measures strokes, and the server measures pixels. */
export function isSignature({ inkWidth, inkHeight, padWidth, padHeight }: InkExtent): boolean {
  return Math.max(inkWidth, inkHeight) >= SMALLEST_SHARE_OF_PAD * Math.max(padWidth, padHeight);
}
