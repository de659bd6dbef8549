import { hash, randomBytes } from 'node:crypto';

import { customAlphabet } from 'nanoid';

/** Letters and digits only, so that an id never reads as an option on a command line. */
export const newId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);

export const newSecret = (): string => randomBytes(32).toString('base64url');

export const digestOf = (content: string | Uint8Array): string => hash('sha256', content, 'base64url');
