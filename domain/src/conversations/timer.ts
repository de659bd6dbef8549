// Every runtime has these two, but the language's own library doesn't declare them.
declare function setTimeout(run: () => void, delayMs: number): unknown;
declare function clearTimeout(handle: unknown): void;

export interface Timer {
  /** Replaces whatever was waiting to run. */
  start: (delayMs: number, run: () => void) => void;
  stop: () => void;
}

export function createTimer(): Timer {
  let handle: unknown;
  return {
    start: (delayMs, run) => {
      clearTimeout(handle);
      handle = setTimeout(run, delayMs);
    },
    stop: () => clearTimeout(handle),
  };
}
