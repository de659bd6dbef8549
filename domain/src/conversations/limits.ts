export const CONVERSATION_LIMITS = {
  ringSeconds: 45,
  /** From the answer until audio flows. */
  connectSeconds: 20,
  acknowledgeSeconds: 15,
  socketEventsPerMinute: 600,
  /** The rest count for each party and order. */
  messagesPerMinute: 120,
  messagesPerOrder: 2000,
  imagesPerOrder: 100,
  callsPerHour: 30,
} as const;
