import { serverOrigin } from '@/src/config/server';

import { api } from './api';
import { UPLOAD_TIMEOUT_MS } from './apiClient';

/** Fetches a picture with her token into memory, which keeps it out of the phone's image cache. */
export async function fetchImage(path: string): Promise<string> {
  const blob = await api.get<Blob>(`${serverOrigin}${path}`, { responseType: 'blob', timeout: UPLOAD_TIMEOUT_MS });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
