import {
  createMessageQueue,
  type Acknowledgement,
  type Message,
  type MessageQueue,
  type UnsentMessage,
} from '@home-nursing/domain';

import { logError } from '@/src/logging/log';
import { api } from '@/src/services/api';
import { onCatchUp } from '@/src/services/connection';
import { keptImages } from '@/src/services/files/keptImages';
import { realtime } from '@/src/services/realtime';
import { refusalOf } from '@/src/services/requestFailure';
import { session, type Session } from '@/src/services/session';
import { listDrafts, removeDraft, UNSENT_MESSAGES_DRAFT, writeDraft } from '@/src/services/store/drafts';
import { openOnce } from '@/src/services/store/once';
import { newId } from '@/src/utils/ids';
import { createObservable, type Observable, type Unsubscribe } from '@/src/utils/observable';

import { hearMessage } from './messages';

/** The time is kept with the image, since an upload that is tried again must be the same in every part. */
export interface UnsentImage {
  name: string;
  at: string;
}
export type Unsent = UnsentMessage<UnsentImage>;

const unsent = createObservable<readonly Unsent[]>([]);
let running: { nurseId: string; queue: () => Promise<MessageQueue<UnsentImage>> } | undefined;

/** The signed-in nurse's messages that the server doesn't have yet, in all of her chats. */
export const unsentMessages: Observable<readonly Unsent[]> = unsent;

/** Tells of each refusal as it comes, and not of those that were stored earlier. */
export function onMessageRefused(listener: (orderId: string) => void): Unsubscribe {
  let waiting: readonly Unsent[] = [];
  return unsent.subscribe((messages) => {
    const refused = messages.filter(({ id, refusal }) => refusal && waiting.some((message) => message.id === id));
    waiting = messages.filter(({ refusal }) => !refusal);
    refused.forEach(({ orderId }) => listener(orderId));
  });
}

async function deliver(account: Session, { id, orderId, text, image }: Unsent): Promise<Acknowledgement<Message>> {
  if (image) {
    const file = await keptImages.formPart(image.name);
    if (!file) return { error: { code: 'bad_image', message: 'The file is missing on the phone.' } };
    const form = new FormData();
    Object.entries({ id, kind: 'chat_image', orderId, at: image.at }).forEach((field) => form.append(...field));
    form.append('file', file);
    try {
      await api.post('/attachments', form, { token: account.token });
    } catch (failure) {
      const error = refusalOf(failure);
      if (!error) throw failure;
      return { error };
    }
  }
  if (session.get() !== account) throw new Error('She has signed out');
  return realtime.request('message:send', { id, orderId, text, attachmentId: image && id });
}

async function save(nurseId: string, before: readonly Unsent[], after: readonly Unsent[]): Promise<void> {
  const gone = before.filter((message) => !after.includes(message));
  const changed = [...gone, ...after.filter((message) => !before.includes(message))];
  await Promise.all(
    [...new Set(changed.map(({ orderId }) => orderId))].map((orderId) => {
      const left = after.filter((message) => message.orderId === orderId);
      const draft = [nurseId, orderId, UNSENT_MESSAGES_DRAFT] as const;
      return left.length > 0 ? writeDraft(...draft, left) : removeDraft(...draft);
    }),
  );
  for (const { id, image } of gone) {
    if (image && !after.some((message) => message.id === id)) await keptImages.remove(image.name);
  }
}

async function openQueue(account: Session): Promise<MessageQueue<UnsentImage>> {
  const drafts = await listDrafts<Unsent[]>(account.nurseId, UNSENT_MESSAGES_DRAFT);
  let current = drafts.flatMap(({ value }) => value);
  const publish = (): void => void (session.get() === account && unsent.set(current));
  publish();
  return createMessageQueue({
    initial: current,
    deliver: (message) => deliver(account, message),
    onDelivered: hearMessage,
    onChange: (next) => {
      save(account.nurseId, current, next).catch((error: unknown) => logError('unsent messages not saved', error));
      current = next;
      publish();
    },
  });
}

/** Sends what waits, whichever screen is open, until it is stopped at sign-out. */
export function startSendingMessages(): Unsubscribe {
  const account = session.get();
  if (!account) return () => undefined;
  const queue = openOnce(() => openQueue(account));
  const tellQueue = (order: 'flush' | 'stop'): void => {
    queue().then(
      (opened) => opened[order](),
      (error: unknown) => logError('unsent messages not read', error),
    );
  };
  running = { nurseId: account.nurseId, queue };
  tellQueue('flush');
  const stopCatchingUp = onCatchUp(() => tellQueue('flush'));
  return () => {
    stopCatchingUp();
    tellQueue('stop');
    running = undefined;
    unsent.set([]);
  };
}

export async function sendText(orderId: string, text: string): Promise<void> {
  (await running?.queue())?.add({ id: newId(), orderId, text, image: null });
}

export async function sendImage(orderId: string, uri: string): Promise<void> {
  if (!running) return;
  const { nurseId, queue } = running;
  const id = newId();
  const image = { name: `${id}.jpg`, at: new Date().toISOString() };
  await keptImages.keep({ nurseId, orderId }, image.name, uri);
  (await queue()).add({ id, orderId, text: null, image });
}

export async function settleRefused(id: string, how: 'retry' | 'discard'): Promise<void> {
  (await running?.queue())?.[how](id);
}
