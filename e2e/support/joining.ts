import type { Page } from '@playwright/test';

/** Loads a path and waits until the app's socket has joined, after which it hears events and notices a cut. */
export async function loadAndJoin(page: Page, path: string): Promise<void> {
  const joined = new Promise<void>((resolve) =>
    page.on('websocket', (socket) =>
      // Socket.IO's packet for an accepted handshake.
      socket.on('framereceived', ({ payload }) => String(payload).startsWith('40') && resolve()),
    ),
  );
  await page.goto(path);
  await joined;
}

/** Not the app, so a test can prepare the page before the app's first request. */
export const BLANK_PATH = '/api/health';
