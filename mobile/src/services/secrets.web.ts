import type { Secrets } from './secrets';

/** A browser has no keychain. Session storage at least ends with the tab. */
export const secrets: Secrets = {
  read: async (key) => sessionStorage.getItem(key),
  write: async (key, value) => sessionStorage.setItem(key, value),
  remove: async (key) => sessionStorage.removeItem(key),
};
