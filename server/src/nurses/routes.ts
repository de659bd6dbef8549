import { availabilitySchema, nurseSchema, offeringsSchema, profileChangeSchema } from '@home-nursing/domain/schemas';

import { cleanImage } from '../attachments/images';
import { readUpload } from '../attachments/upload';
import { spendAllowance } from '../auth/allowances';
import { listServiceItems } from '../catalogue/queries';
import type { Context } from '../context';
import { invalidField } from '../errors';
import type { Api } from '../http/api';
import { readAddressPosition } from '../orders/place';
import { newId } from '../secrets';
import { changeNurse, changeProfile, saveAvailability, savePhoto } from './changes';
import { readNurse, readPhoto, toNurse } from './queries';

const PORTRAIT_EDGE_PX = 800;
/** Anyone can sign up, and decoding an image is the most work that an unverified account can ask for. */
const PORTRAITS_PER_HOUR = 30;

function profileRoutes(api: Api, context: Context): void {
  const { db } = context;
  const response = { 200: nurseSchema };

  api.get('/me', { schema: { summary: 'Read her profile', response } }, async ({ nurseId }) =>
    toNurse(await readNurse(db, nurseId)),
  );

  api.put(
    '/me',
    { schema: { summary: 'Change her profile', body: profileChangeSchema, response } },
    async ({ nurseId, body }) => {
      const { homeLat: lat, homeLng: lng } = body;
      if (lat != null && lng != null) readAddressPosition({ lat, lng }, 'wgs84', ['homeLat', 'homeLng']);
      return toNurse(await changeProfile(context, nurseId, body));
    },
  );

  api.get('/me/photo', { schema: { summary: 'Download her photo' } }, async ({ nurseId }, reply) =>
    reply.type('image/jpeg').send(await readPhoto(db, nurseId)),
  );

  api.put(
    '/me/photo',
    { schema: { summary: 'Replace her photo', description: 'A multipart form with `file`.', response } },
    async (request) => {
      await spendAllowance(db, {
        key: `portraits:${request.nurseId}`,
        limit: PORTRAITS_PER_HOUR,
        windowSeconds: 3600,
        exhausted: 'The photo was changed too often.',
      });
      const { bytes } = await cleanImage((await readUpload(request)).file, { edge: PORTRAIT_EDGE_PX });
      return toNurse(await savePhoto(db, request.nurseId, newId(), bytes));
    },
  );
}

function offeringRoutes(api: Api, context: Context): void {
  const { db } = context;
  const response = { 200: offeringsSchema };
  const listedIds = async (): Promise<string[]> => (await listServiceItems(db)).map(({ id }) => id);

  api.get('/me/offerings', { schema: { summary: 'Read her offerings', response } }, async ({ nurseId }) => {
    const [{ itemIds }, listed] = await Promise.all([readNurse(db, nurseId), listedIds()]);
    return { itemIds: itemIds.filter((id) => listed.includes(id)) };
  });

  api.put(
    '/me/offerings',
    { schema: { summary: 'Replace her offerings', body: offeringsSchema, response } },
    async ({ nurseId, body }) => {
      const listed = await listedIds();
      const unknown = body.itemIds.find((id) => !listed.includes(id));
      if (unknown) throw invalidField('itemIds', `holds "${unknown}", which isn't in the catalogue.`);
      const { itemIds } = await changeNurse(context, nurseId, { itemIds: [...new Set(body.itemIds)] });
      return { itemIds };
    },
  );
}

function availabilityRoutes(api: Api, context: Context): void {
  const response = { 200: availabilitySchema };

  api.get('/me/availability', { schema: { summary: 'Read her hours', response } }, async ({ nurseId }) => {
    const hours = await context.db
      .selectFrom('availabilities')
      .select('saved')
      .where('nurseId', '=', nurseId)
      .execute();
    return hours[0]?.saved ?? { slots: [], exceptions: [] };
  });

  api.put(
    '/me/availability',
    { schema: { summary: 'Replace her hours', body: availabilitySchema, response } },
    async ({ nurseId, body }) => {
      await saveAvailability(context, nurseId, body);
      return body;
    },
  );
}

export function nurseRoutes(api: Api, context: Context): void {
  for (const addRoutes of [profileRoutes, offeringRoutes, availabilityRoutes]) addRoutes(api, context);
}
