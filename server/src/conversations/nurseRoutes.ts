import {
  callInputSchema,
  callSessionSchema,
  closeConsultationSchema,
  consultationSchema,
  consultationsQuerySchema,
  idParamsSchema,
  messageSchema,
  messagesQuerySchema,
  pageOf,
  readMarkSchema,
  unreadChatSchema,
} from '@home-nursing/domain/schemas';

import type { Context } from '../context';
import { DONE, doneSchema, type Api } from '../http/api';
import { startCall } from './calls';
import { closeConsultation, listConsultations, openConsultation, requireConsultation } from './consultations';
import { markRead, readMessages, readUnreadChats } from './messages';
import { asNurse, findSharedOrder } from './parties';

export function contactRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    '/orders/:id/messages',
    {
      schema: {
        summary: "Read an order's chat, oldest first",
        params: idParamsSchema,
        querystring: messagesQuerySchema,
        response: { 200: pageOf(messageSchema) },
      },
    },
    async (request) => {
      const order = await findSharedOrder(db, asNurse(request), request.params.id);
      return readMessages(db, order.id, request.query);
    },
  );

  api.post(
    '/orders/:id/messages/read',
    {
      schema: {
        summary: "Mark the patient's messages as read, up to a sequence",
        params: idParamsSchema,
        body: readMarkSchema,
        response: { 200: doneSchema },
      },
    },
    async (request) => {
      const order = await findSharedOrder(db, asNurse(request), request.params.id);
      await markRead(db, order.id, request.body.sequence);
      return DONE;
    },
  );

  api.get(
    '/messages/unread',
    { schema: { summary: 'List her open chats with unread messages', response: { 200: pageOf(unreadChatSchema) } } },
    async ({ nurseId }) => ({ items: await readUnreadChats(db, nurseId), nextCursor: null }),
  );

  api.post(
    '/calls',
    { schema: { summary: 'Call the patient', body: callInputSchema, response: { 200: callSessionSchema } } },
    ({ nurseId, body }) => startCall(context, nurseId, body.orderId),
  );
}

export function consultationRoutes(api: Api, context: Context): void {
  const { db } = context;
  const one = { params: idParamsSchema, response: { 200: consultationSchema } };

  api.get(
    '/consultations',
    {
      schema: {
        summary: 'List her consultations',
        querystring: consultationsQuerySchema,
        response: { 200: pageOf(consultationSchema) },
      },
    },
    ({ nurseId, query }) => listConsultations(db, nurseId, query),
  );

  api.get('/consultations/:id', { schema: { summary: 'Read a consultation', ...one } }, ({ nurseId, params }) =>
    requireConsultation(db, nurseId, params.id),
  );

  api.post('/consultations/:id/start', { schema: { summary: 'Start a consultation', ...one } }, ({ nurseId, params }) =>
    openConsultation(db, nurseId, params.id),
  );

  api.post(
    '/consultations/:id/close',
    { schema: { summary: 'Close a consultation and earn its fee', ...one, body: closeConsultationSchema } },
    ({ nurseId, params, body }) => closeConsultation(context, nurseId, params.id, body.summary),
  );
}
