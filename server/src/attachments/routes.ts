import { attachmentInputSchema, attachmentSchema, idParamsSchema, idSchema } from '@home-nursing/domain/schemas';

import type { Context } from '../context';
import { DONE, doneSchema, type Api } from '../http/api';
import { parseInput } from '../http/validation';
import { removePhoto, sendAttachment, storeAttachment } from './store';
import { readUpload } from './upload';

export function attachmentRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.post(
    '/attachments',
    {
      schema: {
        summary: 'Upload a photo, signature or chat image',
        description: 'A multipart form: `id`, `kind`, `orderId`, `at`, then `file` (JPEG or PNG, up to 20 MB).',
        response: { 200: attachmentSchema },
      },
    },
    async (request) => {
      const { fields, file } = await readUpload(request);
      return storeAttachment(context, request.nurseId, parseInput(attachmentInputSchema, fields), file);
    },
  );

  api.get(
    '/attachments/:id',
    { schema: { summary: 'Download an image', params: idParamsSchema } },
    ({ nurseId, params }, reply) => sendAttachment(db, reply, { nurseId, id: params.id }),
  );

  api.delete(
    '/attachments/:id',
    { schema: { summary: 'Remove a photo', params: idParamsSchema, response: { 200: doneSchema } } },
    async ({ nurseId, params }) => {
      await removePhoto(context, nurseId, params.id);
      return DONE;
    },
  );

  api.get(
    '/operator/orders/:id/attachments/:attachmentId',
    { schema: { summary: "Download a record's image", params: idParamsSchema.extend({ attachmentId: idSchema }) } },
    ({ params }, reply) => sendAttachment(db, reply, { orderId: params.id, id: params.attachmentId }),
  );
}
