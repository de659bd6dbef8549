import {
  CONVERSATION_LIMITS,
  isFinished,
  type Attachment,
  type AttachmentInput,
  type OrderState,
} from '@home-nursing/domain';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';
import { readOwnOrder } from '../orders/queries';
import { digestOf } from '../secrets';
import { recordEntry } from '../visits/entries';
import { spendUploadAllowance } from '../visits/uploadAllowance';
import { cleanImage, cleanSignature } from './images';

async function requireRoomInChat(trx: Db, orderId: string, state: OrderState): Promise<void> {
  if (isFinished(state)) throw new Refusal('out_of_order', 'The order has ended, and so has its chat.');
  const { imagesPerOrder } = CONVERSATION_LIMITS;
  const { sent } = await trx
    .selectFrom('recordEntries')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where((eb) => eb.and({ orderId, type: 'attachment' }))
    .where(sql<boolean>`case when type = 'attachment' then body ->> 'kind' end = 'chat_image'`)
    .executeTakeFirstOrThrow();
  if (sent > imagesPerOrder) throw new Refusal('too_many_photos', `A chat holds at most ${imagesPerOrder} images.`);
}

/** Cleans an image and adds it to the record of one of the nurse's orders. */
export async function storeAttachment(
  context: Context,
  nurseId: string,
  input: AttachmentInput,
  file: Buffer,
): Promise<Attachment> {
  const { id, orderId, kind } = input;
  await readOwnOrder(context.db, nurseId, orderId);
  // A chat has its own limits, so that a patient's pictures can't hold up the visit's.
  if (kind !== 'chat_image') await spendUploadAllowance(context.db, orderId);
  const { bytes, contentType, width, height } = await (kind === 'signature' ? cleanSignature(file) : cleanImage(file));
  const sent = { ...input, file: digestOf(file) };
  return recordEntry(context, {
    nurseId,
    orderId,
    type: 'attachment',
    input: sent,
    event: kind === 'chat_image' ? undefined : { type: kind, attachmentId: id },
    body: ({ receipt }) => ({
      ...input,
      ...receipt,
      remoteUrl: `/api/attachments/${id}`,
      uploaded: true,
      width,
      height,
    }),
    async alongside(trx, { state }) {
      if (kind === 'chat_image') await requireRoomInChat(trx, orderId, state);
      await trx.insertInto('attachments').values({ nurseId, id, orderId, kind, contentType, bytes }).execute();
    },
  });
}

/** Erases a photo. Its entry stays, so that a replay of its upload doesn't bring it back. */
export async function removePhoto(context: Context, nurseId: string, id: string): Promise<void> {
  const upload = await context.db
    .selectFrom('recordEntries')
    .select(['orderId', 'body'])
    .where((eb) => eb.and({ nurseId, id, type: 'attachment' }))
    .executeTakeFirstOrThrow(() => notFound('attachment'));
  if ((upload.body as Attachment).kind !== 'photo') throw new Refusal('out_of_order', 'Only a photo can be removed.');
  await recordEntry(context, {
    nurseId,
    orderId: upload.orderId,
    type: 'removal',
    input: { id },
    event: { type: 'photo_removal', attachmentId: id },
    body: ({ receipt }) => ({ id, ...receipt }),
    alongside: (trx) =>
      trx
        .deleteFrom('attachments')
        .where((eb) => eb.and({ nurseId, id }))
        .execute(),
  });
}

/** Replies with the image that has all of these values. */
export async function sendAttachment(
  db: Db,
  reply: FastifyReply,
  which: { id: string; kind?: Attachment['kind'] } & ({ nurseId: string } | { orderId: string }),
): Promise<FastifyReply> {
  const { contentType, bytes } = await db
    .selectFrom('attachments')
    .select(['contentType', 'bytes'])
    .where((eb) => eb.and(which))
    .executeTakeFirstOrThrow(() => notFound('attachment'));
  return reply.type(contentType).send(bytes);
}
