import { z } from 'zod';

import { EARNING_STATES } from '../vocabulary';
import { pageOf } from './common';

export const earningSchema = z.object({
  id: z.string(),
  nurseId: z.string(),
  orderId: z.string(),
  itemName: z.string(),
  amountCents: z.int(),
  state: z.enum(EARNING_STATES),
  createdAt: z.string(),
});
export type Earning = z.infer<typeof earningSchema>;

/** Sums count pending and settled earnings, and leave out reversed ones. */
export const earningsPageSchema = pageOf(earningSchema).extend({
  totalCents: z.int(),
  monthCents: z.int(),
  /** The last six months, oldest first. */
  months: z.array(z.object({ month: z.string(), amountCents: z.int() })),
});
export type EarningsPage = z.infer<typeof earningsPageSchema>;
