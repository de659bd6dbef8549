import type { SignedIn } from '@home-nursing/domain';

import { logError } from '@/src/logging/log';

import { api } from './api';
import { eraseNurseData } from './outbox/phoneOutbox';
import { queryClient } from './queryClient';
import { beginSession, endSession, session } from './session';
import { readSetting, writeSetting } from './settings';

const REVOKE_TIMEOUT_MS = 4000;

export async function requestCode(phone: string): Promise<void> {
  await api.post('/auth/code', { phone });
}

export async function signInWithCode(phone: string, code: string): Promise<void> {
  const { token, nurse } = await api.post<SignedIn>('/auth/verify', { phone, code });
  // A session that expired left its nurse's data here, in case it was she who came back.
  const previous = await readSetting('lastAccount');
  if (previous && previous.nurseId !== nurse.id) await eraseNurseData(previous.nurseId);
  await writeSetting('lastAccount', { nurseId: nurse.id, phone });
  await beginSession({ token, nurseId: nurse.id });
  // The first screen then knows at once whether she has a profile.
  queryClient.setQueryData(['me'], nurse);
}

/** Works without signal too: the token then can't be revoked, but it leaves the phone. */
export async function signOutOfPhone(): Promise<void> {
  const ending = session.get();
  if (!ending) return;
  await api
    .post('/auth/sign-out', {}, { timeout: REVOKE_TIMEOUT_MS })
    .catch((error: unknown) => logError('token not revoked', error));
  // Sign-in opens as soon as the session ends, and must not offer her number to the next person.
  await writeSetting('lastAccount', { nurseId: ending.nurseId, phone: '' });
  await endSession(ending.token);
  await eraseNurseData(ending.nurseId);
  await writeSetting('lastAccount', null);
}
