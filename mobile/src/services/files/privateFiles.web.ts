import { phoneStore } from '@/src/services/store/phoneStore';

import { mimeTypeOf, type PrivateFiles } from './imageShelf';

async function readFile(name: string): Promise<File | null> {
  const [row] = await phoneStore.read<{ bytes: Uint8Array<ArrayBuffer> }>(
    'SELECT bytes FROM blobs WHERE name = ?',
    name,
  );
  return row ? new File([row.bytes], name, { type: mimeTypeOf(name) }) : null;
}

/** Unlike a `blob:` URL, a data URL is freed with the last screen that shows it. */
async function readDataUrl(name: string): Promise<string | null> {
  const file = await readFile(name);
  if (!file) return null;
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** expo-file-system doesn't run in a browser, so the bytes go into the store. */
export const privateFiles: PrivateFiles = {
  save: async (name, sourceUri) => {
    const bytes = new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
    await phoneStore.write(['INSERT OR REPLACE INTO blobs (name, bytes) VALUES (?, ?)', name, bytes]);
  },
  uriOf: readDataUrl,
  formPart: readFile,
  base64: async (name) => (await readDataUrl(name))?.split(',')[1] ?? null,
  remove: (name) => phoneStore.write(['DELETE FROM blobs WHERE name = ?', name]),
};
