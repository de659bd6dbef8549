import {
  createMessageQueue,
  LIMITS,
  mergeMessages,
  readMessagesAfter,
  type Acknowledgement,
  type Message,
  type Page,
  type UnsentMessage,
} from '@home-nursing/domain';
import { nanoid } from 'nanoid';

import { rememberImage, sentBubble, unsentBubble } from './bubbles';
import { byId } from './dom';
import { read, REPLY_TIMEOUT_MS, socket, uploadImage } from './link';
import { paintInEachLanguage, say } from './wording';

const log = byId('messages');
const composer = byId('composer');
const textBox = byId<HTMLTextAreaElement>('text');
const filePicker = byId<HTMLInputElement>('picture');

let openOrderId: string | null = null;
let messages: Message[] = [];
let unsent: UnsentMessage<Blob>[] = [];
/** Set by catch-up alone: a message heard live says nothing of those missed before it. */
let caughtUpTo: string | undefined;
let bubbles = new Map<string, HTMLElement>();

async function deliver({ id, orderId, text, image }: UnsentMessage<Blob>): Promise<Acknowledgement<Message>> {
  if (!socket.connected) throw new Error('Not connected');
  const upload = image && (await uploadImage(id, image));
  if (upload && 'error' in upload) return upload;
  const attachmentId = upload?.data.id;
  if (attachmentId && image) rememberImage(attachmentId, image);
  return socket.timeout(REPLY_TIMEOUT_MS).emitWithAck('message:send', { id, orderId, text, attachmentId });
}

const queue = createMessageQueue<Blob>({
  initial: [],
  deliver,
  onDelivered: (message) => receive([message]),
  onChange: (next) => {
    unsent = next;
    paint();
  },
});

/** Keeps the bubbles that are already there, so that a screen reader hears only the new ones. */
function paint(): void {
  const wanted = new Map<string, HTMLElement>();
  for (const message of messages) wanted.set(message.id, bubbles.get(message.id) ?? sentBubble(message));
  for (const message of unsent.filter(({ id }) => !wanted.has(id))) {
    const key = `${message.id}/${message.refusal}`;
    wanted.set(key, bubbles.get(key) ?? unsentBubble(message, queue));
  }
  for (const [key, bubble] of bubbles) if (!wanted.has(key)) bubble.remove();
  [...wanted.values()].forEach((bubble, index) => {
    if (log.children[index] === bubble) return;
    log.insertBefore(bubble, log.children[index] ?? null);
    log.scrollTop = log.scrollHeight;
  });
  bubbles = wanted;
}

function receive(arrived: Message[]): void {
  messages = mergeMessages(messages, arrived);
  paint();
}

async function readPage(after: string | undefined): Promise<Page<Message>> {
  const reply = await read<Page<Message>>(after ? `/messages?after=${after}` : '/messages');
  if ('error' in reply) throw new Error(reply.error.message);
  return reply.data;
}

function send(text: string | null, image: Blob | null): void {
  if (!openOrderId) return;
  const id = nanoid();
  if (image) rememberImage(id, image);
  queue.add({ id, orderId: openOrderId, text, image });
}

export async function openChat(orderId: string): Promise<void> {
  openOrderId = orderId;
  composer.hidden = false;
  log.dataset.hint = say('noMessages');
  const missed = await readMessagesAfter(readPage, caughtUpTo);
  caughtUpTo = missed.at(-1)?.id ?? caughtUpTo;
  receive(missed);
  queue.flush();
}

/** What was said stays on the screen, since the nurse's last words are often her advice. */
export function closeChat(): void {
  openOrderId = null;
  composer.hidden = true;
  delete log.dataset.hint;
  queue.stop();
  unsent = unsent.map((message) => ({ ...message, refusal: 'out_of_order' }));
  paint();
}

export function setUpChat(): void {
  textBox.maxLength = LIMITS.noteLength;
  // The keyboard or a ringing call takes room, and the latest message must stay in sight.
  new ResizeObserver(() => (log.scrollTop = log.scrollHeight)).observe(log);
  socket.on('message:new', (message) => receive([message]));

  composer.addEventListener('submit', (event) => {
    event.preventDefault();
    if (textBox.value.trim()) send(textBox.value.trim(), null);
    textBox.value = '';
    textBox.focus();
  });
  byId('add-picture').addEventListener('click', () => filePicker.click());
  filePicker.addEventListener('change', () => {
    for (const file of filePicker.files ?? []) send(null, file);
    filePicker.value = '';
  });
  window.addEventListener('beforeunload', (event) => {
    if (openOrderId && (unsent.length > 0 || textBox.value.trim())) event.preventDefault();
  });

  paintInEachLanguage(() => {
    log.setAttribute('aria-label', say('messages'));
    if (openOrderId) log.dataset.hint = say('noMessages');
    textBox.placeholder = say('message');
    textBox.setAttribute('aria-label', say('message'));
    log.replaceChildren();
    bubbles.clear();
    paint();
  });
}
