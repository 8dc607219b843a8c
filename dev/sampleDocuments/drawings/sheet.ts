import {
  POINTS_PER_MM,
  PROJECT_ADDRESS,
  PROJECT_NAME,
  writePdf,
  type Pdf,
} from '../pdf';
import { GREY, INK, toPoints, Viewport, WHITE } from './Viewport';

export const A1_WIDTH_MM = 841;
export const A1_HEIGHT_MM = 594;

const BLOCK_LEFT = 712;
const BLOCK_WIDTH = 117;
const TEXT_LEFT = BLOCK_LEFT + 6;

export interface Revision {
  label: string;
  note: string;
}

export interface Sheet {
  number: string;
  title: string;
  notes: string[];
  /** Oldest first. */
  revisions: Revision[];
  /** `paper` is at 1:1, in millimetres from the top left corner. */
  drawViews(paper: Viewport, revisionLabel: string): void;
}

export const FOR_CONSTRUCTION: Revision = {
  label: 'A',
  note: 'For construction',
};

/** Draws `sheet` as it was issued at `revisionLabel`, on one A1 page. */
export function writeSheet(
  sheet: Sheet,
  revisionLabel: string,
): Promise<Buffer> {
  const size = [A1_WIDTH_MM * POINTS_PER_MM, A1_HEIGHT_MM * POINTS_PER_MM];
  return writePdf({ size, margin: 0 }, pdf => {
    const paper = new Viewport(pdf.scale(POINTS_PER_MM));
    sheet.drawViews(paper, revisionLabel);
    paper.drawRectangle([16, 12, 813, 570], { weight: 1.2 });
    paper.drawRectangle([BLOCK_LEFT, 12, BLOCK_WIDTH, 570], { weight: 0.8 });
    drawNotes(pdf, sheet.notes);
    drawRevisionTable(
      paper,
      sheet.revisions.filter(({ label }) => label <= revisionLabel),
    );
    drawTitleBlock(paper, sheet, revisionLabel);
  });
}

function drawNotes(pdf: Pdf, notes: string[]): void {
  const options = { width: BLOCK_WIDTH - 12, paragraphGap: 4, lineGap: 1 };
  pdf
    .fillColor(INK)
    .font('Helvetica-Bold')
    .fontSize(6)
    .text('NOTES', TEXT_LEFT, 20, options);
  pdf.font('Helvetica').fontSize(4.6);
  [
    'Dimensions are in millimetres and levels in metres. Figured dimensions take precedence over scaling.',
    'Verify all dimensions on site and report any discrepancy before work starts.',
    ...notes,
  ].forEach((note, index) => pdf.text(`${index + 1}.  ${note}`, options));
}

function drawRevisionTable(paper: Viewport, revisions: Revision[]): void {
  drawCell(paper, 300, 'REVISIONS');
  revisions.forEach(({ label, note }, index) => {
    const y = 317 + index * 10;
    paper.drawText(label, [TEXT_LEFT, y], { isBold: true, align: 'left' });
    paper.drawText(note, [TEXT_LEFT + 10, y], { align: 'left' });
  });
}

function drawTitleBlock(
  paper: Viewport,
  { number, title }: Sheet,
  revisionLabel: string,
): void {
  const drawValue = (text: string, y: number, size: number, color = INK) =>
    paper.drawText(text, [TEXT_LEFT, y], {
      size,
      color,
      isBold: size > 6,
      align: 'left',
    });

  paper.drawRectangle([BLOCK_LEFT, 370, BLOCK_WIDTH, 44], { fill: INK });
  drawValue('IRONBARK', 387, 14, WHITE);
  drawValue('ARCHITECTS AND ENGINEERS', 401, 5, WHITE);
  drawCell(paper, 414, 'PROJECT');
  drawValue(PROJECT_NAME, 433, 9);
  drawValue(PROJECT_ADDRESS, 445, 5);
  drawCell(paper, 458, 'DRAWING');
  drawValue(title, 478, 9);
  drawCell(paper, 496, 'STATUS');
  drawValue('Sample drawing. Do not build from it.', 514, 5);
  drawCell(paper, 528, 'SHEET');
  drawValue(number, 560, 26);
  paper.drawLine(toPoints(799, 528, 799, 582), { weight: 0.6 });
  paper.drawText('REV', [814, 535], { size: 4, color: GREY });
  paper.drawText(revisionLabel, [814, 560], { size: 26, isBold: true });
}

function drawCell(paper: Viewport, top: number, caption: string): void {
  paper.drawLine(toPoints(BLOCK_LEFT, top, BLOCK_LEFT + BLOCK_WIDTH, top), {
    weight: 0.6,
  });
  paper.drawText(caption, [TEXT_LEFT, top + 7], {
    size: 4,
    color: GREY,
    align: 'left',
  });
}
