import { existsSync } from 'node:fs';

import { chromium, type LaunchOptions } from '@playwright/test';

import { findOnPath, installDebianPackages, runLine } from './commands';

const DISABLED_FEATURES = [
  // Each window would start a renderer for its unseen address bar, which took a quarter of the journeys' CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last such list, so these repeat what matters of Playwright's own.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium(): string | undefined {
  const downloaded = chromium.executablePath();
  return (
    process.env.CHROMIUM_PATH ??
    findOnPath('chromium', 'google-chrome') ??
    (existsSync(downloaded) ? downloaded : undefined)
  );
}

export async function installChromium(): Promise<void> {
  if (findChromium()) return;
  try {
    await runLine('playwright install --no-shell chromium');
    await (await chromium.launch(chromiumOptions())).close();
  } catch {
    // The download is out of reach, or the system lacks the libraries that it needs.
    // Without a Chinese font, the layout checks would measure narrow empty boxes.
    await installDebianPackages('chromium', 'fonts-wqy-microhei');
  }
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      // A call between two pages gets a test tone for a microphone, and connects over loopback.
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
      '--autoplay-policy=no-user-gesture-required',
    ],
  };
}
