import { CONVERSATION_LIMITS } from '@home-nursing/domain';
import {
  idParamsSchema,
  messageSchema,
  messagesQuerySchema,
  pageOf,
  patientViewSchema,
} from '@home-nursing/domain/schemas';
import type { FastifyRequest } from 'fastify';

import { sendAttachment, storeAttachment } from '../attachments/store';
import { readUpload } from '../attachments/upload';
import { spendAllowance } from '../auth/allowances';
import type { Context } from '../context';
import { notFound, Refusal } from '../errors';
import { bearerToken } from '../http/access';
import type { Api } from '../http/api';
import { findOrderByLink } from '../orders/patientLinks';
import type { StoredOrder } from '../orders/queries';
import { digestOf } from '../secrets';
import { messagesOf, readMessages } from './messages';
import { asPatient, findSharedOrder } from './parties';

/** A patient's image joins the nurse's attachments, under an id that can't take one that her phone will make. */
async function storePatientImage(
  context: Context,
  orderId: string,
  request: FastifyRequest,
  pageId: string,
): Promise<string> {
  const { db } = context;
  const { nurseId } = await findSharedOrder(db, asPatient({ orderId }), orderId);
  await spendAllowance(db, {
    key: `images:${orderId}`,
    limit: CONVERSATION_LIMITS.patientImagesPerMinute,
    windowSeconds: 60,
    exhausted: 'Too many images were sent.',
  });
  const { file } = await readUpload(request);
  const id = digestOf(`${orderId}/${pageId}/${digestOf(file)}`);
  const stored = await db
    .selectFrom('attachments')
    .select('id')
    .where((row) => row.and({ nurseId, id }))
    .executeTakeFirst();
  if (!stored)
    await storeAttachment(context, nurseId, { id, orderId, kind: 'chat_image', at: new Date().toISOString() }, file);
  return id;
}

export function patientRoutes(api: Api, context: Context): void {
  const { db } = context;
  const linked = new WeakMap<FastifyRequest, StoredOrder>();
  const orderOf = (request: FastifyRequest): StoredOrder => linked.get(request)!;
  const behindLink = {
    config: { access: 'patient' as const },
    async onRequest(request: FastifyRequest): Promise<void> {
      const order = await findOrderByLink(db, bearerToken(request));
      if (!order) throw new Refusal('unauthorized', 'This link is wrong, or its order has ended.');
      linked.set(request, order);
    },
  };

  api.get(
    '/patient/order',
    { ...behindLink, schema: { summary: "Read the link's order", response: { 200: patientViewSchema } } },
    async (request) => {
      const { id, itemName, requestedAt, nurseId } = orderOf(request);
      const nurse = await db.selectFrom('nurses').select('name').where('id', '=', nurseId).executeTakeFirst();
      return { orderId: id, itemName, requestedAt, nurseName: nurse?.name ?? null };
    },
  );

  api.get(
    '/patient/messages',
    {
      ...behindLink,
      schema: {
        summary: 'Read the chat, oldest first',
        querystring: messagesQuerySchema,
        response: { 200: pageOf(messageSchema) },
      },
    },
    (request) => readMessages(db, orderOf(request).id, request.query),
  );

  api.put(
    '/patient/attachments/:id',
    {
      ...behindLink,
      schema: {
        summary: 'Upload a chat image',
        description:
          'A multipart form with `file` (JPEG or PNG, up to 20 MB). The reply has the id to name in a message.',
        params: idParamsSchema,
        response: { 200: idParamsSchema },
      },
    },
    async (request) => ({ id: await storePatientImage(context, orderOf(request).id, request, request.params.id) }),
  );

  api.get(
    '/patient/attachments/:id',
    { ...behindLink, schema: { summary: 'Download an image that was sent in the chat', params: idParamsSchema } },
    async (request, reply) => {
      const { id } = request.params;
      const orderId = orderOf(request).id;
      if (!(await messagesOf(db, orderId).where('attachmentId', '=', id).executeTakeFirst()))
        throw notFound('attachment');
      return sendAttachment(db, reply, { orderId, id });
    },
  );
}
