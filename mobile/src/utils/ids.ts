import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** Hermes has no `crypto`, so nanoid takes its bytes from Expo. */
export const newId: () => string = customRandom(urlAlphabet, 21, getRandomBytes);
