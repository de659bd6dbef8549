import type { Nurse } from '@home-nursing/domain';
import {
  idParamsSchema,
  mapPositionSchema,
  nurseSchema,
  nursesQuerySchema,
  pageOf,
  verificationSchema,
} from '@home-nursing/domain/schemas';

import type { Context } from '../context';
import type { RowOf } from '../db/tables';
import type { Api } from '../http/api';
import { readPage } from '../http/paging';
import { changeNurse } from '../nurses/changes';
import { readPhoto, toNurse } from '../nurses/queries';
import { readAddressPosition } from '../orders/place';

function forOperator(row: RowOf<'nurses'>): Nurse {
  return { ...toNurse(row), photoUrl: row.photoId && `/api/operator/nurses/${row.id}/photo` };
}

export function operatorNurseRoutes(api: Api, context: Context): void {
  const { db, realtime } = context;
  const params = idParamsSchema;
  const response = { 200: nurseSchema };

  async function changeAndTell(id: string, columns: Parameters<typeof changeNurse>[2]): Promise<Nurse> {
    const nurse = await changeNurse(context, id, columns);
    realtime.toNurse(id).emit('nurse:updated');
    return forOperator(nurse);
  }

  api.get(
    '/operator/nurses',
    { schema: { summary: 'List nurses', querystring: nursesQuerySchema, response: { 200: pageOf(nurseSchema) } } },
    async ({ query: { verification, phone, cursor } }) => {
      let nurses = db.selectFrom('nurses').selectAll();
      if (verification) nurses = nurses.where('verification', '=', verification);
      if (phone) nurses = nurses.where('phone', '=', phone);
      const page = await readPage(nurses, { by: 'createdAt', direction: 'desc', cursor });
      return { ...page, items: page.items.map(forOperator) };
    },
  );

  api.get(
    '/operator/nurses/:id/photo',
    { schema: { summary: "Download a nurse's photo", params } },
    async ({ params: { id } }, reply) => reply.type('image/jpeg').send(await readPhoto(db, id)),
  );

  api.put(
    '/operator/nurses/:id/verification',
    { schema: { summary: 'Verify or reject a nurse', params, body: verificationSchema, response } },
    ({ params: { id }, body }) => changeAndTell(id, body),
  );

  api.put(
    '/operator/nurses/:id/home',
    { schema: { summary: "Set a nurse's home", params, body: mapPositionSchema, response } },
    async ({ params: { id }, body }) => {
      const { lat, lng } = readAddressPosition(body, body.coordSystem);
      return changeAndTell(id, { homeLat: lat, homeLng: lng });
    },
  );
}
