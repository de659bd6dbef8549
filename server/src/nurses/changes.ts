import type { Availability, ProfileChange } from '@home-nursing/domain';
import type { Updateable } from 'kysely';

import type { Context } from '../context';
import type { Db, RowOf, Tables } from '../db/tables';
import { notFound } from '../errors';
import { withRematch } from '../matching/push';
import { nurseHoursColumns } from '../matching/rule';
import { readNurse } from './queries';

type NurseColumns = Updateable<Tables['nurses']>;

function writeNurse(db: Db, id: string, columns: NurseColumns): Promise<RowOf<'nurses'>> {
  return db
    .updateTable('nurses')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('nurse'));
}

export function changeNurse(context: Context, id: string, columns: NurseColumns): Promise<RowOf<'nurses'>> {
  return withRematch(context, id, (trx) => writeNurse(trx, id, columns));
}

/** The operator verified a name and a licence, so changing either asks for a new check. */
export function changeProfile(context: Context, id: string, change: ProfileChange): Promise<RowOf<'nurses'>> {
  return withRematch(context, id, async (trx) => {
    await trx.selectFrom('nurses').select('id').where('id', '=', id).forNoKeyUpdate().execute();
    const nurse = await readNurse(trx, id);
    const { name = nurse.name, licenceNo = nurse.licenceNo } = change;
    const isSamePerson = name === nurse.name && licenceNo === nurse.licenceNo;
    return writeNurse(trx, id, { ...change, verification: isSamePerson ? nurse.verification : 'pending' });
  });
}

export async function saveAvailability(context: Context, nurseId: string, availability: Availability): Promise<void> {
  const saved = JSON.stringify(availability);
  await withRematch(context, nurseId, async (trx) => {
    await writeNurse(trx, nurseId, nurseHoursColumns(availability));
    await trx
      .insertInto('availabilities')
      .values({ nurseId, saved })
      .onConflict((conflict) => conflict.column('nurseId').doUpdateSet({ saved }))
      .execute();
  });
}

export function savePhoto(db: Db, nurseId: string, photoId: string, bytes: Buffer): Promise<RowOf<'nurses'>> {
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('nursePhotos')
      .values({ nurseId, bytes })
      .onConflict((conflict) => conflict.column('nurseId').doUpdateSet((eb) => ({ bytes: eb.ref('excluded.bytes') })))
      .execute();
    return writeNurse(trx, nurseId, { photoId });
  });
}
