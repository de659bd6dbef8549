import { File, Paths } from 'expo-file-system';

import { logError } from '@/src/logging/log';

/** Deletes a working copy in the app's cache, and leaves any other file alone. It never throws. */
export function discardTemporary(uri: string): void {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch (error) {
    logError('working copy not deleted', error);
  }
}
