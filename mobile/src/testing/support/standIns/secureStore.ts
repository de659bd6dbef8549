/** What the app has put in the keychain. */
export const keychain = new Map<string, string>();

export const secureStoreModule = {
  getItem: (key) => keychain.get(key) ?? null,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItem: (key, value) => void keychain.set(key, value),
  setItemAsync: async (key, value) => void keychain.set(key, value),
  deleteItemAsync: async (key) => void keychain.delete(key),
};
