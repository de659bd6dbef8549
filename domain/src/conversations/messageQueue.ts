import type { Acknowledgement, Message } from '../schemas';
import { ERROR_STATUS, type ErrorCode } from '../vocabulary';
import { createTimer } from './timer';

export interface UnsentMessage<Image> {
  id: string;
  orderId: string;
  text: string | null;
  image: Image | null;
  /** Why the server said no. A refused message stays until its writer retries or discards it. */
  refusal: ErrorCode | null;
}

export interface MessageQueueOptions<Image> {
  initial: UnsentMessage<Image>[];
  /** Rejects when no reply came. */
  deliver: (unsent: UnsentMessage<Image>) => Promise<Acknowledgement<Message>>;
  onDelivered: (message: Message, unsent: UnsentMessage<Image>) => void;
  onChange: (unsent: UnsentMessage<Image>[]) => void;
}

export interface MessageQueue<Image> {
  add: (message: Omit<UnsentMessage<Image>, 'refusal'>) => void;
  retry: (id: string) => void;
  discard: (id: string) => void;
  /** Tries now rather than after the backoff, as when the connection returns. */
  flush: () => void;
  stop: () => void;
}

const FIRST_BACKOFF_MS = 1000;
const LONGEST_BACKOFF_MS = 30_000;

function isFinal(code: ErrorCode): boolean {
  return code !== 'too_many_requests' && code !== 'unauthorized' && ERROR_STATUS[code] < 500;
}

/** Sends messages one at a time in the order written, each until the server has answered for it. */
export function createMessageQueue<Image>(options: MessageQueueOptions<Image>): MessageQueue<Image> {
  const backoff = createTimer();
  let unsent = options.initial;
  let failures = 0;
  let sending = false;
  let stopped = false;

  function change(next: UnsentMessage<Image>[]): void {
    unsent = next;
    options.onChange(unsent);
    flush();
  }

  function setRefusal(id: string, refusal: ErrorCode | null): void {
    change(unsent.map((message) => (message.id === id ? { ...message, refusal } : message)));
  }

  function discard(id: string): void {
    change(unsent.filter((message) => message.id !== id));
  }

  async function attempt(next: UnsentMessage<Image>): Promise<void> {
    sending = true;
    const reply = await options.deliver(next).catch(() => null);
    sending = false;
    if (stopped) return;
    if (!reply || ('error' in reply && !isFinal(reply.error.code))) {
      return backoff.start(Math.min(FIRST_BACKOFF_MS * 2 ** failures++, LONGEST_BACKOFF_MS), flush);
    }
    failures = 0;
    if ('error' in reply) return setRefusal(next.id, reply.error.code);
    options.onDelivered(reply.data, next);
    discard(next.id);
  }

  function flush(): void {
    const next = unsent.find((message) => message.refusal === null);
    if (!next || sending || stopped) return;
    backoff.stop();
    void attempt(next);
  }

  return {
    add: (message) => change([...unsent, { ...message, refusal: null }]),
    retry: (id) => setRefusal(id, null),
    discard,
    flush,
    stop: () => {
      stopped = true;
      backoff.stop();
    },
  };
}
