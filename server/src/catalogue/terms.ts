import type { ChecklistField } from '@home-nursing/domain';
import { LRUCache } from 'lru-cache';

import type { Db } from '../db/tables';

/** What an order fixes of its item besides the price and duration. */
export interface Terms {
  description: string;
  checklist: ChecklistField[];
}

/** Terms are stored under a digest of their content and never change, so no copy goes stale. */
export class TermsCache {
  private readonly known = new LRUCache<string, Terms>({ max: 2000 });

  async get(db: Db, id: string): Promise<Terms> {
    const terms =
      this.known.get(id) ??
      (await db
        .selectFrom('serviceTerms')
        .select(['description', 'checklist'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow());
    this.known.set(id, terms);
    return terms;
  }
}
