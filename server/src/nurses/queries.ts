import type { Nurse } from '@home-nursing/domain';

import type { Db, RowOf } from '../db/tables';
import { notFound } from '../errors';
import { newId } from '../secrets';

export function toNurse(row: RowOf<'nurses'>): Nurse {
  const { id, phone, name, licenceNo, verification, radiusKm, acceptingNow, homeLat, homeLng } = row;
  // The version changes with the photo, so that no cache shows the old one.
  const photoUrl = row.photoId && `/api/me/photo?version=${row.photoId}`;
  return { id, phone, name, licenceNo, photoUrl, verification, radiusKm, acceptingNow, homeLat, homeLng };
}

export async function readNurse(db: Db, id: string): Promise<RowOf<'nurses'>> {
  return db
    .selectFrom('nurses')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('nurse'));
}

export async function findOrCreateNurse(
  db: Db,
  phone: string,
  id = newId(),
): Promise<{ nurse: RowOf<'nurses'>; isNew: boolean }> {
  const nurse = await db
    .insertInto('nurses')
    .values({ id, phone })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return { nurse, isNew: nurse.id === id };
}

export async function readPhoto(db: Db, nurseId: string): Promise<Uint8Array> {
  const photo = await db.selectFrom('nursePhotos').select('bytes').where('nurseId', '=', nurseId).executeTakeFirst();
  if (!photo) throw notFound('photo');
  return photo.bytes;
}
