export type StoreFailureKind = 'disk_full' | 'other_tab' | 'unavailable';

/** The phone couldn't open or write its store. Whatever was being saved was not saved. */
export class StoreFailure extends Error {
  override readonly name = 'StoreFailure';
  readonly kind: StoreFailureKind;

  constructor(kind: StoreFailureKind, cause?: unknown) {
    super(kind, { cause });
    this.kind = kind;
  }
}

export function storeFailureKind(error: unknown): StoreFailureKind | undefined {
  return error instanceof StoreFailure ? error.kind : undefined;
}

// SQLite, Android, iOS and the browser each word it differently, and only the message crosses the bridge.
const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space|quota/i;
const HELD_ELSEWHERE = /NoModificationAllowedError|another open Access Handle/;

export function throwStoreFailure(error: unknown): never {
  if (error instanceof StoreFailure) throw error;
  if (DISK_FULL.test(String(error))) throw new StoreFailure('disk_full', error);
  throw new StoreFailure(HELD_ELSEWHERE.test(String(error)) ? 'other_tab' : 'unavailable', error);
}
