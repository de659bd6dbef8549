import { File, Paths } from 'expo-file-system';

import { host } from '../host';

let fileCount = 0;

function saveTemporary(bytes, extension) {
  const file = new File(Paths.cache, `picture-${++fileCount}.${extension}`);
  file.create();
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export const camera = {
  permitted: true,
  /** What she picks next: sizes of generated JPEGs, or a file's bytes. Empty is backing out. */
  nextPick: undefined as ({ width: number; height: number } | Uint8Array)[] | undefined,
  reset: () => void Object.assign(camera, { permitted: true, nextPick: undefined }),
};

async function pick() {
  const picks = camera.nextPick ?? [{ width: 2000, height: 1500 }];
  camera.nextPick = undefined;
  const assets = await Promise.all(
    picks.map(async (choice) => {
      const create = { ...choice, channels: 3, background: 'teal' };
      const bytes = 'width' in choice ? await host.sharp({ create }).jpeg().toBuffer() : choice;
      return { uri: saveTemporary(bytes, 'jpg'), fileSize: bytes.length };
    }),
  );
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePickerModule = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.permitted }),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(pick),
  launchImageLibraryAsync: jest.fn(pick),
};

function manipulate(uri) {
  let size;
  const context = {
    release: () => undefined,
    resize: (wanted) => {
      size = wanted;
      return context;
    },
    renderAsync: async () => {
      const source = uri.startsWith('data:') ? Buffer.from(uri.split(',')[1], 'base64') : await new File(uri).bytes();
      const image = host.sharp(Buffer.from(source)).autoOrient();
      const { data, info } = await (size ? image.resize({ ...size }) : image).toBuffer({ resolveWithObject: true });
      const { width, height } = info;
      const saveAsync = async ({ format = 'jpeg' } = {}) => {
        const bytes = await host.sharp(data).toFormat(format).toBuffer();
        return { uri: saveTemporary(bytes, format), width, height };
      };
      return { width, height, saveAsync, release: () => undefined };
    },
  };
  return context;
}

export const imageManipulatorModule = { ImageManipulator: { manipulate } };
