/** Facts that are safe to log: never a patient's details, a position, a code or a token. */
type LogFacts = Record<string, string | number | undefined>;

export function logProblem(event: string, facts: LogFacts = {}): void {
  console.warn(event, facts);
}

/** Logs an error's class alone, since its message may quote what the nurse typed. */
export function logError(event: string, error: unknown): void {
  logProblem(event, { error: error instanceof Error ? error.name : typeof error });
}
