import { ERROR_STATUS, type ApiError } from '@home-nursing/domain';
import { create as createAxios, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { logProblem } from '@/src/logging/log';

import { RequestFailure } from './requestFailure';

export const REQUEST_TIMEOUT_MS = 15_000;
/** Long enough for a photo on one bar of signal. */
export const UPLOAD_TIMEOUT_MS = 120_000;

export interface ApiClientOptions {
  baseUrl: string;
  makeId: () => string;
  getToken: () => string | null;
  /** Gets the token that was refused, which may no longer be the current one. */
  onUnauthorized: (token: string) => void;
  onReachability: (reachable: boolean) => void;
}

export type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'responseType' | 'timeout' | 'signal'> & {
  /** Sends as this account, whoever is signed in by the time that the request leaves. */
  token?: string;
};

/** Every method rejects with a `RequestFailure`. */
export interface ApiClient {
  get: <Reply>(path: string, options?: RequestOptions) => Promise<Reply>;
  post: <Reply>(path: string, body?: unknown, options?: RequestOptions) => Promise<Reply>;
  put: <Reply>(path: string, body: unknown, options?: RequestOptions) => Promise<Reply>;
  delete: <Reply>(path: string, options?: RequestOptions) => Promise<Reply>;
}

const REQUEST_ID_HEADER = 'x-request-id';

function failureFrom({ status, data }: AxiosResponse<ApiError | undefined>): RequestFailure {
  const reply = data?.code && data.code in ERROR_STATUS ? data : undefined;
  if (status === 401) return new RequestFailure('unauthorized', reply);
  return new RequestFailure(status === 429 || status >= 500 ? 'busy' : 'refused', reply);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = createAxios({
    baseURL: options.baseUrl,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  async function send<Reply>(method: string, url: string, data: unknown, extra: RequestOptions = {}): Promise<Reply> {
    const { token = options.getToken(), ...config } = extra;
    const requestId = options.makeId();
    const headers = { [REQUEST_ID_HEADER]: requestId, ...(token && { authorization: `Bearer ${token}` }) };
    const timeout = data instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;

    const response = await http.request({ method, url, data, headers, timeout, ...config }).catch((error: unknown) => {
      if (!config.signal?.aborted) options.onReachability(false);
      throw new RequestFailure(isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
    });

    // Only our server echoes the id. A Wi-Fi login page's 200 must never pass for a stored upload.
    const isOurServer = response.headers[REQUEST_ID_HEADER] === requestId;
    options.onReachability(isOurServer);
    if (!isOurServer) throw new RequestFailure('unreachable');
    if (response.status < 300) return response.data as Reply;

    const failure = failureFrom(response);
    logProblem('request failed', { requestId, method, status: response.status, code: failure.reply?.code });
    if (failure.kind === 'unauthorized' && token) options.onUnauthorized(token);
    throw failure;
  }

  return {
    get: (path, extra) => send('GET', path, undefined, extra),
    post: (path, body, extra) => send('POST', path, body ?? {}, extra),
    put: (path, body, extra) => send('PUT', path, body, extra),
    delete: (path, extra) => send('DELETE', path, undefined, extra),
  };
}
