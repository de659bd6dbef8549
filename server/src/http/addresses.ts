export const DEFAULT_HOST = '127.0.0.1';
export const DEFAULT_PORT = 4000;

export const isEveryAddress = (host: string): boolean => host === '0.0.0.0' || host === '::';

/** Where this machine reaches a server that listens on `host`. */
export function localUrl(host: string, port: number | string): string {
  const name = isEveryAddress(host) ? DEFAULT_HOST : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}
