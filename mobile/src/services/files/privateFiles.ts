import { Directory, File, Paths } from 'expo-file-system';

import { mimeTypeOf, type PrivateFiles } from './imageShelf';

const FOLDER = 'attachments';

function existing(name: string): File | null {
  const file = new File(Paths.document, FOLDER, name);
  return file.exists ? file : null;
}

export const privateFiles: PrivateFiles = {
  save: async (name, sourceUri) => {
    new Directory(Paths.document, FOLDER).create({ idempotent: true });
    const file = new File(Paths.document, FOLDER, name);
    if (sourceUri.startsWith('data:')) file.write(sourceUri.slice(sourceUri.indexOf(',') + 1), { encoding: 'base64' });
    else await new File(sourceUri).copy(file, { overwrite: true });
  },
  uriOf: async (name) => existing(name)?.uri ?? null,
  formPart: async (name) => {
    const file = existing(name);
    // React Native's FormData takes this in place of a Blob, and reads the file outside JavaScript.
    return file && ({ uri: file.uri, name, type: mimeTypeOf(name) } as unknown as Blob);
  },
  base64: async (name) => existing(name)?.base64() ?? null,
  remove: async (name) => existing(name)?.delete(),
};
