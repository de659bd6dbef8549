import type { ApiError } from '@home-nursing/domain';

export type FailureKind =
  /** No reply came, so the request may or may not have been carried out. */
  | 'unreachable'
  | 'timeout'
  | 'unauthorized'
  /** Our server understood and said no. Asking again won't help. */
  | 'refused'
  /** A 429, a 5xx, or a reply from something other than our server. Asking again may help. */
  | 'busy';

export class RequestFailure extends Error {
  override readonly name = 'RequestFailure';
  readonly kind: FailureKind;
  readonly reply: ApiError | undefined;

  constructor(kind: FailureKind, reply?: ApiError) {
    super(reply?.message ?? kind);
    this.kind = kind;
    this.reply = reply;
  }
}

export function failureKind(error: unknown): FailureKind | undefined {
  return error instanceof RequestFailure ? error.kind : undefined;
}

export function gotNoReply(error: unknown): boolean {
  return failureKind(error) === 'unreachable' || failureKind(error) === 'timeout';
}

/** The server's reason, if this error is a refusal. */
export function refusalOf(error: unknown): ApiError | undefined {
  return error instanceof RequestFailure && error.kind === 'refused' ? error.reply : undefined;
}
