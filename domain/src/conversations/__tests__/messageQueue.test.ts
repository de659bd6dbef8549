import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { Message } from '../../schemas';
import { createMessageQueue, type MessageQueueOptions, type UnsentMessage } from '../messageQueue';
import { mergeMessages, readMessagesAfter } from '../messages';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const stored = (id: string, sequence = 0) => ({ id, sequence }) as Message;

function queueOver(deliver: MessageQueueOptions<never>['deliver']) {
  const seen = { delivered: [] as string[], unsent: [] as UnsentMessage<never>[] };
  const queue = createMessageQueue<never>({
    initial: [],
    deliver,
    onDelivered: ({ id }) => seen.delivered.push(id),
    onChange: (unsent) => (seen.unsent = unsent),
  });
  const write = (id: string) => queue.add({ id, orderId: 'order', text: id, image: null });
  return { queue, seen, write };
}

test('whatever goes wrong on the way, every message is delivered once and in the order written', async () => {
  const trouble = fc.constantFrom('none', 'no_reply', 'too_many_requests', 'unavailable', 'unauthorized');
  await fc.assert(
    fc.asyncProperty(fc.array(trouble, { maxLength: 20 }), async (troubles) => {
      const { seen, write } = queueOver(async ({ id }) => {
        const code = troubles.shift() ?? 'none';
        if (code === 'no_reply') throw new Error('timed out');
        return code === 'none' ? { data: stored(id) } : { error: { code, message: code } };
      });
      ['a', 'b', 'c', 'd'].forEach(write);
      await vi.runAllTimersAsync();
      expect(seen).toEqual({ delivered: ['a', 'b', 'c', 'd'], unsent: [] });
    }),
    { seed: 17 },
  );
});

test('a refused message is kept with its reason, holds up no other, and can be sent again', async () => {
  let refusing = true;
  const { queue, seen, write } = queueOver(async ({ id }) =>
    id === 'a' && refusing ? { error: { code: 'bad_image', message: '' } } : { data: stored(id) },
  );
  ['a', 'b'].forEach(write);
  await vi.runAllTimersAsync();
  expect(seen).toMatchObject({ delivered: ['b'], unsent: [{ id: 'a', refusal: 'bad_image' }] });

  refusing = false;
  queue.retry('a');
  await vi.runAllTimersAsync();
  expect(seen).toEqual({ delivered: ['b', 'a'], unsent: [] });
});

test('a stopped queue sends nothing more and keeps what waits', async () => {
  const deliver = vi.fn().mockRejectedValue(new Error('offline'));
  const { queue, seen, write } = queueOver(deliver);
  write('a');
  queue.stop();
  queue.flush();
  await vi.runAllTimersAsync();
  expect(deliver).toHaveBeenCalledTimes(1);
  expect(seen.unsent).toHaveLength(1);
});

test('messages that arrive twice or out of order show once, in order', () => {
  const chat = ['a', 'b', 'c', 'd', 'e'].map(stored);
  fc.assert(
    fc.property(fc.shuffledSubarray([...chat, ...chat], { minLength: 10 }), (arrivals) => {
      expect(arrivals.reduce<Message[]>((known, next) => mergeMessages(known, [next]), [])).toEqual(chat);
    }),
    { seed: 17 },
  );
});

test('catching up reads every page', async () => {
  const readPage = async (after: string | undefined) =>
    after === 'a' ? { items: [stored('b')], nextCursor: 'b' } : { items: [stored('c')], nextCursor: null };
  expect(await readMessagesAfter(readPage, 'a')).toEqual([stored('b'), stored('c')]);
});
