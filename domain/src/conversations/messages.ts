import type { Message, Page } from '../schemas';

/** A message may arrive by acknowledgement, by event and by catch-up, in any order. It shows once, in its place. */
export function mergeMessages(known: readonly Message[], arrived: readonly Message[]): Message[] {
  const byId = new Map([...known, ...arrived].map((message) => [message.id, message]));
  return [...byId.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Reads every page that follows the message `after`, or the whole chat. */
export async function readMessagesAfter(
  readPage: (after: string | undefined) => Promise<Page<Message>>,
  after?: string,
): Promise<Message[]> {
  const { items, nextCursor } = await readPage(after);
  return nextCursor === null ? items : [...items, ...(await readMessagesAfter(readPage, nextCursor))];
}
