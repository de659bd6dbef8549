import { LIMITS } from '@home-nursing/domain';

import { spendAllowance } from '../auth/allowances';
import type { Db } from '../db/tables';

/** Bounds what is large: photos, signatures and evidence. A phone that meets the limit waits, and loses nothing. */
export function spendUploadAllowance(db: Db, orderId: string): Promise<void> {
  return spendAllowance(db, {
    key: `uploads:${orderId}`,
    limit: LIMITS.uploadsPerOrderPerHour,
    windowSeconds: 3600,
    exhausted: 'Too many photos, signatures or pieces of evidence were sent for this order.',
  });
}
