const DAY_MS = 24 * 60 * 60 * 1000;

/** How long the phone holds patient details that the server has too. */
export const RETENTION_MS = {
  /** From when a finished visit has wholly synced. Its drafts and images go with it. */
  finishedVisit: DAY_MS,
  savedCopy: DAY_MS,
  /** Drafts that belong to no visit on this phone, such as a consultation's, from their last change. */
  looseDraft: 7 * DAY_MS,
  /** Images that belong to no visit on this phone, and that no draft names. */
  looseImage: DAY_MS,
} as const;
