import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export const POINTS_PER_MM = 72 / 25.4;
export const PROJECT_NAME = 'Lot 4 Residence';
export const PROJECT_ADDRESS = '18 Quarry Road, Kellyville NSW';

export async function writePdf(
  options: PDFKit.PDFDocumentOptions,
  drawContent: (pdf: Pdf) => void,
): Promise<Buffer> {
  const pdf = new PDFDocument(options);
  drawContent(pdf);
  pdf.end();
  return buffer(pdf);
}
