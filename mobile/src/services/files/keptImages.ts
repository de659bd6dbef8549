import { phoneStore } from '@/src/services/store/phoneStore';

import { createImageShelf } from './imageShelf';
import { privateFiles } from './privateFiles';

/** The app's private images, by names such as `<id>.jpg`. `useKeptImage` shows one. */
export const keptImages = createImageShelf(phoneStore, privateFiles, Date.now);
