import sharp from 'sharp';

export function makeJpeg(width = 64, height = 48, background = 'teal'): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** A PNG of a 600×300 pad with this SVG path drawn on it. */
export function makeSignature(path = 'M60 200 Q150 40 240 170 T420 140 T540 200'): Promise<Buffer> {
  const stroke = `<path d="${path}" fill="none" stroke="black" stroke-width="6" stroke-linecap="round"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">${stroke}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
