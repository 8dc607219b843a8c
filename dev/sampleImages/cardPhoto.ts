import sharp from 'sharp';
import type { Schemas } from '../../src/services/api/types';

/** Draws a JPEG of a card that lies on a table. */
export function drawCardPhoto(
  fullName: string,
  { licenceType, number, expiryDate }: Schemas['CardDetails'],
): Promise<Buffer> {
  const heading = (licenceType ?? 'Construction induction').toUpperCase();
  const headingColor = licenceType === null ? '#27507D' : '#8A3B2A';
  const expiryLine = expiryDate
    ? `Expires ${expiryDate.split('-').reverse().join('/')}`
    : 'No expiry';
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="680" height="400" font-family="Noto Sans, sans-serif">
      <rect width="680" height="400" fill="#8D8472"/>
      <g transform="translate(20) rotate(-2 320 200)">
        <rect x="70" y="45" width="500" height="310" rx="20" fill="#FBFBF7"/>
        <path d="M70 120V65a20 20 0 0 1 20-20h460a20 20 0 0 1 20 20v55z" fill="${headingColor}"/>
        <text x="98" y="92" font-size="24" font-weight="bold" fill="#FFFFFF">${escapeXml(heading)}</text>
        <text x="98" y="182" font-size="32" font-weight="bold" fill="#1B1B1B">${escapeXml(fullName)}</text>
        <text x="98" y="228" font-size="24" fill="#444444">No. ${escapeXml(number)}</text>
        <text x="98" y="266" font-size="24" fill="#444444">${expiryLine}</text>
        <text x="98" y="328" font-size="18" font-weight="bold" fill="#999999">SAMPLE CARD</text>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
