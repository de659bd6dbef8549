import type { Context } from '../context';
import type { Api } from '../http/api';

/** Adds the routes and socket events of chat, calls and consultations. */
export function registerConversations(_api: Api, _context: Context): void {}
