export const CONVERSATION_LIMITS = {
  ringSeconds: 45,
  /** From the answer until audio flows. */
  connectSeconds: 20,
  acknowledgeSeconds: 15,
  socketEventsPerMinute: 600,
  /** These two count for each party of an order. */
  messagesPerMinute: 120,
  messagesPerOrder: 2000,
  imagesPerOrder: 200,
  patientImagesPerMinute: 30,
  callsPerHour: 30,
} as const;
