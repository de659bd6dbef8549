import type { Catalogue, ServiceItem } from '@home-nursing/domain';
import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { digestOf } from '../secrets';

export function listServiceItems(db: Db): Promise<ServiceItem[]> {
  return db
    .selectFrom('serviceItems as item')
    .innerJoin('serviceTerms as terms', 'terms.id', 'item.termsId')
    .select(['item.id', 'name', 'description', 'kind', 'templateId', 'basePriceCents', 'durationMin'])
    .orderBy('position')
    .execute();
}

/** Replaces the catalogue. Old terms stay, since placed orders point to them. */
export async function publishCatalogue(db: Db, { items, templates }: Catalogue): Promise<void> {
  const rows = items.map(({ description, ...item }, position) => {
    const fields = item.kind === 'visit' ? templates.find(({ id }) => id === item.templateId)?.fields : [];
    const checklist = JSON.stringify(fields);
    const termsId = digestOf(JSON.stringify([description, checklist]));
    return { terms: { id: termsId, description, checklist }, item: { ...item, position, termsId } };
  });
  await db.transaction().execute(async (trx) => {
    await sql`lock table service_items in exclusive mode`.execute(trx);
    await trx.deleteFrom('serviceItems').execute();
    if (rows.length === 0) return;
    await trx
      .insertInto('serviceTerms')
      .values(rows.map(({ terms }) => terms))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .insertInto('serviceItems')
      .values(rows.map(({ item }) => item))
      .execute();
  });
}
