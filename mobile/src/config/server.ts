import Constants from 'expo-constants';

/** The server's address with no path, set by `API_URL` when the app is built. */
export const serverOrigin: string = String(Constants.expoConfig?.extra?.apiUrl).replace(/(\/api)?\/?$/, '');
