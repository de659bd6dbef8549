import { isSignature, LIMITS } from '@home-nursing/domain';
import type { Sharp } from 'sharp';

import { Refusal } from '../errors';

/** Above the 108 megapixels of common phone cameras. */
const MOST_PIXELS = 120_000_000;
const SIGNATURES = { jpeg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e, 0x47] };
/** How far from the pad's own shade a pixel must be to count as ink, out of 255. */
const INK_CONTRAST = 64;

export interface CleanImage {
  bytes: Buffer;
  contentType: string;
  width: number;
  height: number;
}

/** Loaded on first use, since it takes memory and start-up time. */
async function openImage(bytes: Uint8Array): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(bytes, { limitInputPixels: MOST_PIXELS, failOn: 'error' });
}

/** Upright, at most `edge` pixels on its longest side, never enlarged, and without metadata. */
export async function cleanImage(
  upload: Uint8Array,
  { format = 'jpeg', edge = LIMITS.photoEdgePx }: { format?: 'jpeg' | 'png'; edge?: number } = {},
): Promise<CleanImage> {
  // Checked first, so that none of the library's other decoders ever sees an upload.
  if (!Object.values(SIGNATURES).some((start) => start.every((byte, index) => upload[index] === byte))) {
    throw new Refusal('bad_image', "The file isn't a JPEG or PNG image.");
  }
  const image = await openImage(upload);
  try {
    const { data, info } = await image
      .autoOrient()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toFormat(format, format === 'jpeg' ? { quality: 85 } : {})
      .toBuffer({ resolveWithObject: true });
    return { bytes: data, contentType: `image/${format}`, width: info.width, height: info.height };
  } catch {
    throw new Refusal('bad_image', `The image is damaged, or has over ${MOST_PIXELS / 1e6} megapixels.`);
  }
}

export async function cleanSignature(upload: Uint8Array): Promise<CleanImage> {
  const signature = await cleanImage(upload, { format: 'png' });
  const shades = await (await openImage(signature.bytes)).greyscale().raw().toBuffer();
  const { width, height } = signature;
  const padShade = shades.reduce((sum, shade) => sum + shade, 0) / shades.length;
  const inkedColumns = new Set<number>();
  const inkedRows = new Set<number>();
  shades.forEach((shade, index) => {
    if (Math.abs(shade - padShade) < INK_CONTRAST) return;
    inkedColumns.add(index % width);
    inkedRows.add(Math.floor(index / width));
  });
  const span = (lines: Set<number>): number => Math.max(0, Math.max(...lines) - Math.min(...lines) + 1);
  if (!isSignature({ inkWidth: span(inkedColumns), inkHeight: span(inkedRows), padWidth: width, padHeight: height })) {
    throw new Refusal('blank_signature', 'The signature is blank, or only a dot.');
  }
  return signature;
}
