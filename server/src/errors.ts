import type { ApiError, ErrorCode } from '@home-nursing/domain';

/** A request that the server turns down. It becomes the reply. */
export class Refusal extends Error {
  readonly body: ApiError;

  constructor(code: ErrorCode, message: string, details: Partial<ApiError> = {}) {
    super(message);
    this.body = { ...details, code, message };
  }
}

export const notFound = (what: string): Refusal => new Refusal('not_found', `There is no such ${what}.`);

export const invalidField = (key: string, problem: string): Refusal =>
  new Refusal('invalid', `${key} ${problem}`, { keys: [key] });

/** Something that whoever runs a command can put right. It is shown as one line. */
export class SetupError extends Error {}

export function hasErrorCode(error: unknown, code: string): boolean {
  return (error as { code?: unknown } | null)?.code === code;
}

export function describeError(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  return cause ? describeError(cause) : message || code || String(error);
}

export function unusableFolder(folder: string, error: unknown): SetupError {
  return new SetupError(`The data folder ${folder} (DATA_DIR) can't be used: ${describeError(error)}`);
}
