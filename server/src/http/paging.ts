import type { Page } from '@home-nursing/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import { invalidField } from '../errors';

export const PAGE_SIZE = 20;

/** The last item of a page, in a list that is ordered by a time and then by id. */
export interface Bookmark {
  time: string;
  id: string;
}

export function readCursor(cursor: string | undefined): Bookmark | undefined {
  if (!cursor) return undefined;
  const [, epochMs, id] = /^(\d{1,14})_([\w.~-]{1,64})$/.exec(cursor) ?? [];
  if (!id) throw invalidField('cursor', "isn't a nextCursor of this list.");
  return { time: new Date(Number(epochMs)).toISOString(), id };
}

/** `rows` holds one more than a page if there is a next one. */
export function toPage<Item extends { id: string }>(rows: Item[], timeOf: (item: Item) => string): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE), nextCursor: last ? `${Date.parse(timeOf(last))}_${last.id}` : null };
}

/** Runs a query for one page. It must select `id` and the time column under their own names. */
export async function readPage<Tables, From extends keyof Tables, Item extends { id: string }>(
  query: SelectQueryBuilder<Tables, From, Item>,
  { by, direction, cursor }: { by: keyof Item & string; direction: 'asc' | 'desc'; cursor?: string },
): Promise<Page<Item>> {
  const after = readCursor(cursor);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = after ? query.where(sql<boolean>`(${sql.ref(by)}, id) ${beyond} (${after.time}, ${after.id})`) : query;
  const rows = await rest
    .orderBy(sql.ref(by), direction)
    .orderBy(sql.ref('id'), direction)
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  return toPage(rows as Item[], (row) => String(row[by]));
}
