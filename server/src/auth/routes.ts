import { codeCheckSchema, codeRequestSchema, signedInSchema } from '@home-nursing/domain/schemas';

import type { Context } from '../context';
import { DONE, doneSchema, type Api } from '../http/api';
import { findOrCreateNurse, toNurse } from '../nurses/queries';
import { issueCode, redeemCode } from './codes';

export function authRoutes(api: Api, context: Context): void {
  const { db, sessions, realtime } = context;

  api.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: { 200: doneSchema } },
    },
    async ({ body, ip }) => {
      await issueCode(context, body.phone, ip);
      return DONE;
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in with a code', body: codeCheckSchema, response: { 200: signedInSchema } },
    },
    async ({ body }) => {
      await redeemCode(context, body.phone, body.code);
      const { nurse, isNew } = await findOrCreateNurse(db, body.phone);
      return { token: await sessions.open(nurse.id), isNew, nurse: toNurse(nurse) };
    },
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke the token', response: { 200: doneSchema } } },
    async ({ tokenHash }) => {
      await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
      await realtime.announceAndWait('signedOut', { tokenHash });
      return DONE;
    },
  );
}
