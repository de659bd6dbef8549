/** Limits that the app's forms and the server's schemas both enforce. */
export const LIMITS = {
  radiusKm: { min: 1, max: 50 },
  nameLength: 60,
  licenceLength: 40,
  addressLength: 300,
  noteLength: 2000,
  codeDigits: 6,
  codeResendSeconds: 60,
  slotMinutes: 30,
  dateExceptions: 400,
  photosPerVisit: 9,
  photoEdgePx: 1600,
  uploadBytes: 20 * 1024 * 1024,
  uploadsPerOrderPerHour: 200,
  routePointsPerBatch: 500,
  evidenceItems: 1000,
  amountCents: 10_000_000,
} as const;
