// What a nurse does on the visit's screens, for the sample template.
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { ANSWERS } from './samples';

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const tapButton = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();

export async function jpegFile(width = 2400, height = 1800): Promise<PickedFile> {
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  return { name: `${width}x${height}.jpg`, mimeType: 'image/jpeg', buffer };
}

export async function addPhotos(page: Page, files: PickedFile[] | string[], button = 'Choose photos'): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, button)]);
  await chooser.setFiles(files);
}

/** Gives `ANSWERS`, moving between the numbers by the keypad alone. */
export async function fillChecklist(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Identity checked' }).click();
  await page.getByRole('textbox', { name: 'Temperature' }).fill(String(ANSWERS.temperature));
  for (const pressure of [ANSWERS.bloodPressure.systolic, ANSWERS.bloodPressure.diastolic]) {
    await page.keyboard.press('Enter');
    await page.keyboard.type(String(pressure));
  }
  await page.getByRole('checkbox', { name: 'Medical waste removed' }).click();
  await expect(page.getByText('4 of 4 required')).toBeVisible();
}

const SCRAWL: [[number, number], ...[number, number][]] = [
  [30, 150],
  [80, 40],
  [130, 160],
  [230, 70],
];

/** One stroke through points on the pad. */
export async function drawSignature(page: Page, [start, ...rest] = SCRAWL): Promise<void> {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({ position: { x: start[0], y: start[1] } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  for (const [right, down] of rest) await page.mouse.move(x + right, y + down, { steps: 4 });
  await page.mouse.up();
}
