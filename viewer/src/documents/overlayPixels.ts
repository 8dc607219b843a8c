import { comparisonColors } from '../../../src/services/viewer/comparisonColors';

const BYTES_PER_PIXEL = 4;
const RGB_CHANNELS = [0, 1, 2] as const;

/** Colours the ink of two RGBA images of one size by whether it was removed, added or kept. */
export function overlayPixels(
  olderPixels: Uint8ClampedArray,
  newerPixels: Uint8ClampedArray,
): Uint8ClampedArray<ArrayBuffer> {
  const { removed, added, unchanged } = comparisonColors;
  const pixels = createWhitePixels(newerPixels.length / BYTES_PER_PIXEL);
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    const olderInk = getInkCoverage(olderPixels, offset);
    const newerInk = getInkCoverage(newerPixels, offset);
    if (olderInk === 0 && newerInk === 0) {
      continue;
    }
    const sharedInk = Math.min(olderInk, newerInk);
    for (const channel of RGB_CHANNELS) {
      pixels[offset + channel] =
        255 -
        sharedInk * (255 - unchanged[channel]) -
        (olderInk - sharedInk) * (255 - removed[channel]) -
        (newerInk - sharedInk) * (255 - added[channel]);
    }
  }
  return pixels;
}

export function createWhitePixels(pixelCount: number) {
  return new Uint8ClampedArray(pixelCount * BYTES_PER_PIXEL).fill(255);
}

/** From 0 for white to 1. It uses the darkest channel, so that a yellow markup counts as ink. */
function getInkCoverage(pixels: Uint8ClampedArray, offset: number): number {
  const darkestValue = Math.min(
    pixels[offset] ?? 255,
    pixels[offset + 1] ?? 255,
    pixels[offset + 2] ?? 255,
  );
  return 1 - darkestValue / 255;
}
