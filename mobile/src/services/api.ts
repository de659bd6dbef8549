import { serverOrigin } from '@/src/config/server';
import { newId } from '@/src/utils/ids';

import { createApiClient, type ApiClient } from './apiClient';
import { reportReachability } from './connection';
import { endSession, session } from './session';

export const api: ApiClient = createApiClient({
  baseUrl: `${serverOrigin}/api`,
  makeId: () => newId(),
  getToken: () => session.get()?.token ?? null,
  onUnauthorized: (token) => void endSession(token),
  onReachability: reportReachability,
});
