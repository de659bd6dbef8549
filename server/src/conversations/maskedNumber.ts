import { z } from 'zod';

import type { Context } from '../context';
import { Refusal } from '../errors';
import { callWebhook } from '../webhook';
import type { SharedOrder } from './parties';

/** A number to dial, perhaps with pauses and an extension after it. */
const replySchema = z.object({ maskedNumber: z.string().regex(/^\+?[\d(][\d ()-]{2,30}([,;][\d,;#*]{1,30})?$/) });

function maskedNumberIn(reply: string): string | undefined {
  try {
    return replySchema.parse(JSON.parse(reply)).maskedNumber;
  } catch {
    return undefined;
  }
}

export async function requestMaskedNumber(context: Context, url: string, order: SharedOrder): Promise<string> {
  const { id: orderId, patientPhone } = order;
  const nurse = await context.db
    .selectFrom('nurses')
    .select('phone')
    .where('id', '=', order.nurseId)
    .executeTakeFirstOrThrow();
  const reply = await callWebhook(context, 'call gateway', url, { orderId, nursePhone: nurse.phone, patientPhone });

  const maskedNumber = maskedNumberIn(reply);
  // A gateway that has run out of numbers may fall back on the real one.
  if (maskedNumber && !maskedNumber.replace(/\D/g, '').includes(patientPhone.slice(-8))) return maskedNumber;
  context.log.error({ gateway: 'call gateway', problem: 'gave no masked number' }, 'a webhook failed');
  throw new Refusal('gateway_failed', 'The call gateway gave no masked number. Try again shortly.');
}
