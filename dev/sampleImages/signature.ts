import sharp from 'sharp';
import type { SignaturePoint } from '../../src/device/components';

export const SIGNATURE_WIDTH = 600;
const SIGNATURE_HEIGHT = 240;
const MAX_LOOP_COUNT = 9;
const POINTS_PER_LOOP = 16;

/** Builds one slanted cursive stroke with a loop for each letter, so each name has its own shape. */
export function buildSignatureStroke(fullName: string): SignaturePoint[] {
  const letters = [...fullName.replaceAll(' ', '')].slice(0, MAX_LOOP_COUNT);
  const loopWidth = 400 / letters.length;
  const loops = letters.flatMap((letter, letterIndex) => {
    const isTall = /[\p{Lu}bdfhklt]/u.test(letter);
    const loopHeight = (isTall ? 110 : 35) + (letter.charCodeAt(0) % 5) * 7;
    return Array.from({ length: POINTS_PER_LOOP }, (_, pointIndex) => {
      const fraction = pointIndex / POINTS_PER_LOOP;
      const angle = fraction * 2 * Math.PI;
      const height = (loopHeight * (1 - Math.cos(angle))) / 2;
      const advance = (letterIndex + fraction) * loopWidth;
      return {
        x: 50 + advance + 14 * Math.sin(angle) + 0.35 * height,
        y: 195 - height - 0.05 * advance,
      };
    });
  });
  return [...loops, { x: 460, y: 175 }, { x: 550, y: 155 }];
}

export function drawSignatureImage(stroke: SignaturePoint[]): Promise<Buffer> {
  const points = stroke.map(({ x, y }) => `${x},${y}`).join(' ');
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIGNATURE_WIDTH}" height="${SIGNATURE_HEIGHT}">
      <rect width="100%" height="100%" fill="#FFFFFF"/>
      <polyline points="${points}" fill="none" stroke="#0F1A13" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
  return sharp(Buffer.from(svg)).grayscale().removeAlpha().png().toBuffer();
}
