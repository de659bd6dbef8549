import { account } from './wording/account';
import { care } from './wording/care';
import { common } from './wording/common';
import { conversations } from './wording/conversations';
import { hall } from './wording/hall';
import { records } from './wording/records';
import { uploads } from './wording/uploads';
import { visit } from './wording/visit';

/** All of the app's wording, in the phone's language. */
export const words = { account, care, common, conversations, hall, records, uploads, visit };
