import { expect, test } from '@playwright/test';

import { expectAccessibleAtAllSizes } from './support';

test('the accessibility check passes a sound page and names each kind of fault', async ({ page }) => {
  const check = async (body) => {
    await page.setContent(`<html lang="en"><title>Sample</title><body style="font: 16px/20px sans-serif">${body}`);
    await expectAccessibleAtAllSizes(page);
  };

  await check('<button style="min-width: 48px; min-height: 48px">Accept</button>');
  await expect(
    check('<button style="height: 30px">Accept</button><p style="width: 30px; overflow: hidden">Huangpu</p>'),
  ).rejects.toThrow(/Accept.* is only[^]*Huangpu.* is cut off/);
  await expect(check('<p style="height: 20px; overflow: hidden">Huangpu</p>')).rejects.toThrow('at 200% text');
  await expect(check('<p style="color: #bbb">Huangpu</p>')).rejects.toThrow('color-contrast');
});
