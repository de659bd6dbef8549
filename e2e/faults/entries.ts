import type { Order, Position } from '@home-nursing/domain';
import sharp from 'sharp';

import type { Outbox } from '@/src/services/outbox/outbox';
import type { StepContent, VisitEntry } from '@/src/services/outbox/recorder';

import { ANSWERS, DOOR, SIGNATURE_SVG } from '../support/samples';

export const PHOTO_SIZE = { width: 96, height: 64 };

const dataUri = (type: string, bytes: Buffer): string => `data:image/${type};base64,${bytes.toString('base64')}`;

export function stepEntry(content: StepContent, fix: Position | null = DOOR): VisitEntry {
  return { type: 'step', fix, ...content };
}

export const UP_TO_START = [
  stepEntry({ step: 'contact', payload: { outcome: 'confirmed' } }),
  stepEntry({ step: 'depart', payload: {} }),
  stepEntry({ step: 'arrive', payload: {} }),
  stepEntry({ step: 'start', payload: {} }),
] as const;

export function checklistEntry(remarks = 'Healing well'): VisitEntry {
  return stepEntry({ step: 'checklist', payload: { answers: { ...ANSWERS, remarks } } });
}

/** A JPEG of one grey, by which it is known again after the server has re-encoded it. */
export async function photoEntry(grey: number): Promise<VisitEntry> {
  const image = sharp({ create: { ...PHOTO_SIZE, channels: 3, background: { r: grey, g: grey, b: grey } } });
  return { type: 'photo', uri: dataUri('jpeg', await image.jpeg().toBuffer()) };
}

/** Signs, as the pad does before Complete is tapped. */
export async function completionEntry(
  outbox: Outbox,
  { id, nurseId }: Order,
  svg = SIGNATURE_SVG,
): Promise<VisitEntry> {
  const png = dataUri('png', await sharp(Buffer.from(svg)).png().toBuffer());
  return { type: 'completion', signatureId: await outbox.keepSignature(nurseId!, id, png), signer: null, fix: DOOR };
}
