import { createHmac, randomInt } from 'node:crypto';

import { LIMITS, MINUTE_MS } from '@home-nursing/domain';

import type { Context } from '../context';
import { Refusal } from '../errors';
import { refundAllowance, spendAllowance, type Allowance } from './allowances';

const CODE_LIFE_MS = 5 * MINUTE_MS;
const TRIES_PER_CODE = 5;
const CODES_PER_PHONE_PER_DAY = 30;

/** Keyed, since anyone who read the table could try a million plain hashes in a second. */
function hashCode({ settings }: Context, phone: string, code: string): string {
  return createHmac('sha256', settings.operatorKey).update(`${phone} ${code}`).digest('base64url');
}

function phoneAllowances(phone: string): Allowance[] {
  return [
    {
      key: `code-minute:${phone}`,
      limit: 1,
      windowSeconds: LIMITS.codeResendSeconds,
      exhausted: 'A code was sent to this phone less than a minute ago.',
    },
    {
      key: `code-day:${phone}`,
      limit: CODES_PER_PHONE_PER_DAY,
      windowSeconds: 86_400,
      exhausted: 'Too many codes were sent to this phone today.',
    },
  ];
}

export async function issueCode(context: Context, phone: string, ip: string): Promise<void> {
  const { db, settings } = context;
  const byAddress: Allowance = {
    key: `code-ip:${ip}`,
    limit: settings.codesPerIpPerHour,
    windowSeconds: 3600,
    exhausted: 'Too many codes were asked for from this address.',
  };
  // A refusal rolls the counts back, so that tapping Resend too early uses up nothing.
  await db.transaction().execute(async (trx) => {
    for (const allowance of [byAddress, ...phoneAllowances(phone)]) await spendAllowance(trx, allowance);
  });

  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  const fresh = { codeHash: hashCode(context, phone, code), tries: 0, expiresAt: new Date(Date.now() + CODE_LIFE_MS) };
  await db
    .insertInto('signInCodes')
    .values({ phone, ...fresh })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(fresh))
    .execute();
  try {
    await context.sendCode(phone, code);
  } catch (error) {
    await db.deleteFrom('signInCodes').where('phone', '=', phone).execute();
    for (const allowance of phoneAllowances(phone)) await refundAllowance(db, allowance);
    throw error;
  }
}

/** Uses the code up, or counts a wrong try. One statement does both, so parallel guesses gain nothing. */
export async function redeemCode(context: Context, phone: string, code: string): Promise<void> {
  const codeHash = hashCode(context, phone, code);
  const tried = await context.db
    .updateTable('signInCodes')
    .set((eb) => ({
      tries: eb('tries', '+', eb.case().when('codeHash', '=', codeHash).then(TRIES_PER_CODE).else(1).end()),
    }))
    .where('phone', '=', phone)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>', new Date().toISOString())
    .returning('codeHash')
    .executeTakeFirst();
  if (!tried) throw new Refusal('wrong_code', 'The code has expired or is used up. Ask for a new one.');
  if (tried.codeHash !== codeHash) throw new Refusal('wrong_code', 'The code is wrong.');
}
