import { PROJECT_ADDRESS, PROJECT_NAME, writePdf, type Pdf } from '../pdf';

const MARGIN = 60;
const TEXT_COLOR = '#1c1c1c';
const MUTED_COLOR = '#666666';

export interface TextDocument {
  title: string;
  accentColor: string;
  /** Adds a contents page and starts each section on a page of its own. */
  hasPagePerSection?: boolean;
  /** The text of each clause, by section title and clause heading. */
  sections: Record<string, Record<string, string>>;
}

/** Writes an A4 document with a bookmark for each section. */
export function writeTextDocument(document: TextDocument): Promise<Buffer> {
  return writePdf({ size: 'A4', margin: MARGIN, bufferPages: true }, pdf => {
    drawMasthead(pdf, document);
    if (document.hasPagePerSection) {
      drawContents(pdf, Object.keys(document.sections));
    }
    Object.entries(document.sections).forEach(([title, clauses], index) => {
      if (document.hasPagePerSection || pdf.y > pdf.page.maxY() - 110) {
        pdf.addPage();
      }
      const heading = `${index + 1} ${title}`;
      pdf.outline.addItem(heading);
      pdf
        .font('Helvetica-Bold')
        .fontSize(17)
        .fillColor(document.accentColor)
        .text(heading)
        .moveDown(0.5);
      drawClauses(pdf, index + 1, clauses);
    });
    drawFooters(pdf, document.title);
  });
}

function drawMasthead(pdf: Pdf, { title, accentColor }: TextDocument): void {
  pdf.rect(0, 0, pdf.page.width, 160).fill(accentColor);
  pdf
    .fillColor('white')
    .font('Helvetica-Bold')
    .fontSize(30)
    .text(title, MARGIN, 68);
  pdf
    .font('Helvetica')
    .fontSize(13)
    .text(`${PROJECT_NAME}, ${PROJECT_ADDRESS}`);
  pdf.y = 195;
}

function drawContents(pdf: Pdf, sectionTitles: string[]): void {
  pdf
    .fillColor(TEXT_COLOR)
    .font('Helvetica-Bold')
    .fontSize(17)
    .text('Contents')
    .moveDown(0.7);
  pdf.font('Helvetica').fontSize(13);
  sectionTitles.forEach((title, index) => {
    const top = pdf.y;
    pdf.text(`${index + 1}   ${title}`, MARGIN, top);
    pdf.text(String(index + 2), MARGIN, top, { align: 'right' });
    pdf
      .moveTo(MARGIN, top + 22)
      .lineTo(pdf.page.width - MARGIN, top + 22)
      .stroke('#dddddd');
    pdf.y = top + 34;
  });
}

function drawClauses(
  pdf: Pdf,
  sectionNumber: number,
  clauses: Record<string, string>,
): void {
  Object.entries(clauses).forEach(([heading, text], index) => {
    pdf
      .fillColor(TEXT_COLOR)
      .font('Helvetica-Bold')
      .fontSize(12)
      .text(`${sectionNumber}.${index + 1}  ${heading}`)
      .moveDown(0.3);
    pdf.font('Helvetica').fontSize(11.5).text(text, { lineGap: 3 }).moveDown();
  });
}

function drawFooters(pdf: Pdf, title: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    const footer = `${title}  |  Sample document, not for use on a site  |  Page ${pageIndex + 1} of ${pageCount}`;
    pdf
      .font('Helvetica')
      .fontSize(8)
      .fillColor(MUTED_COLOR)
      .text(footer, MARGIN, pdf.page.height - 40, { lineBreak: false });
  }
}
