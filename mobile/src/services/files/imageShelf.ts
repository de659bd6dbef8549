import type { Database } from '@/src/services/store/database';
import { throwStoreFailure } from '@/src/services/store/storeFailure';

/** Where the bytes live. Names are relative, because the documents folder moves when iOS updates the app. */
export interface PrivateFiles {
  /** Copies from a `file:`, `blob:` or `data:` URI. */
  save: (name: string, sourceUri: string) => Promise<void>;
  /** A URI for an `Image`. Like the next two, it gives null when the file isn't on this phone. */
  uriOf: (name: string) => Promise<string | null>;
  /** What `FormData.append` takes for this file. */
  formPart: (name: string) => Promise<Blob | null>;
  base64: (name: string) => Promise<string | null>;
  remove: (name: string) => Promise<void>;
}

export interface ImageOwner {
  nurseId: string;
  orderId: string;
}

export interface ImageShelf extends Omit<PrivateFiles, 'save'> {
  /** Rejects with a `StoreFailure`. The image stays while its visit is on the phone or a draft names it. */
  keep: (owner: ImageOwner, name: string, sourceUri: string) => Promise<void>;
}

export function mimeTypeOf(name: string): string {
  return name.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

/** Lists each file with its owner before writing it and until it is gone, so that no kill can strand one. */
export function createImageShelf(store: Database, { save, ...files }: PrivateFiles, now: () => number): ImageShelf {
  async function remove(name: string): Promise<void> {
    await files.remove(name);
    await store.write(['DELETE FROM images WHERE name = ?', name]);
  }
  async function keep({ nurseId, orderId }: ImageOwner, name: string, sourceUri: string): Promise<void> {
    const sql = 'INSERT OR REPLACE INTO images (name, nurse_id, order_id, saved_at) VALUES (?, ?, ?, ?)';
    await store.write([sql, name, nurseId, orderId, now()]);
    await save(name, sourceUri).catch(async (error: unknown) => {
      await remove(name).catch(() => undefined);
      throwStoreFailure(error);
    });
  }
  return { ...files, keep, remove };
}
