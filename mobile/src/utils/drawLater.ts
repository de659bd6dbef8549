import { startTransition } from 'react';

/** Time for a slow phone to finish a save and confirm it. */
const CONFIRMATION_FIRST_MS = 80;

/** Makes a change that is slow to draw a moment later and in the background, so that it holds up no answer to a tap. */
export function drawLater(change: () => void): void {
  setTimeout(() => startTransition(change), CONFIRMATION_FIRST_MS);
}
