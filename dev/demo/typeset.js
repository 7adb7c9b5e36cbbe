import { grayscale, layoutMultilineText, PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';

// A paper is a list of pages, and a page a list of the blocks below. Each draws with a pen.

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const LEFT = 60;
const WIDTH = PAGE_WIDTH - 2 * LEFT;
const LINE = 16;
const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };
const FACES = {
  sans: [StandardFonts.Helvetica, StandardFonts.HelveticaBold],
  serif: [StandardFonts.TimesRoman, StandardFonts.TimesRomanBold],
};

function createPen(page, [regular, heavy]) {
  let y = PAGE_HEIGHT - 72;
  const fontOf = (style) => (style.bold ? heavy : regular);
  const measure = (text, style = {}) => fontOf(style).widthOfTextAtSize(text, style.size ?? 11);
  return {
    measure,
    down: (points) => (y -= points),
    write(text, { x = 0, width = WIDTH, align = 'left', size = 11, bold } = {}) {
      const indent = ALIGNMENTS[align] * (width - measure(text, { size, bold }));
      page.drawText(text, { x: LEFT + x + indent, y, size, font: fontOf({ bold }) });
    },
    wrap: (text) =>
      layoutMultilineText(text, {
        font: regular,
        fontSize: 11,
        bounds: { x: 0, y: 0, width: WIDTH, height: PAGE_HEIGHT },
      }).lines.map((line) => line.text),
    rule(height = 0.75) {
      page.drawRectangle({ x: LEFT, y, width: WIDTH, height, color: grayscale(0) });
    },
  };
}

const line = (text, style, spaceAfter) => (pen) => {
  pen.write(text, style);
  pen.down(spaceAfter);
};
const space = (points) => (pen) => pen.down(points);
const rule = (height) => (pen) => pen.rule(height);

export const letterhead = (name, contact, align = 'left') => [
  line(name, { size: 20, bold: true, align }, 17),
  line(contact, { size: 10, align }, 12),
  rule(2),
  space(34),
];

export const title = (text, align = 'left') => line(text, { size: 16, bold: true, align }, 28);

export const centered = (...lines) => [
  lines.map((text) => line(text, { size: 12, bold: true, align: 'center' }, LINE)),
  space(LINE),
];

export const heading = (text) => line(text, { size: 12, bold: true }, 18);

export const paragraph = (text) => (pen) => {
  pen.wrap(text).forEach((wrapped) => line(wrapped, {}, LINE)(pen));
  pen.down(12);
};

/** "Label: value" entries, filling `columns` from left to right. */
export const details =
  (entries, columns = 2) =>
  (pen) => {
    Object.entries(entries).forEach(([label, value], at) => {
      const x = ((at % columns) * WIDTH) / columns;
      if (at > 0 && x === 0) pen.down(LINE + 3);
      pen.write(`${label}:`, { x, bold: true });
      pen.write(value, { x: x + pen.measure(`${label}:`, { bold: true }) + 5 });
    });
    pen.down(2 * LINE);
  };

/** Ruled rows under a header row. The first column is wide, and the others are set right. */
export const table =
  (...rows) =>
  (pen) => {
    rows.forEach(([first, ...cells], row) => {
      const style = { bold: row === 0, width: 96 };
      pen.write(first, style);
      cells.forEach((cell, at) =>
        pen.write(cell, { ...style, x: WIDTH - (cells.length - at) * style.width, align: 'right' }),
      );
      pen.down(8);
      pen.rule(row === 0 ? 1.5 : 0.5);
      pen.down(LINE);
    });
    pen.down(12);
  };

export const totals = (entries) => (pen) => {
  Object.entries(entries).forEach(([label, amount], at, all) => {
    const bold = at === all.length - 1;
    pen.write(label, { x: WIDTH - 190, bold });
    line(amount, { align: 'right', bold }, LINE + 3)(pen);
  });
  pen.down(LINE);
};

/** A court paper's box of parties, with the case beside it. */
export const caption = (plaintiff, defendant, caseNumber) => [
  line(`${plaintiff},`, {}, LINE),
  line('Plaintiff,', { x: 110 }, LINE),
  line('v.', { x: 40 }, 0),
  line(`Case No. ${caseNumber}`, { x: 300, bold: true }, LINE),
  line(`${defendant},`, {}, LINE),
  line('Defendant.', { x: 110 }, 12),
  rule(),
  space(2 * LINE),
];

export const coverSheet = ({ sender, contact, message, ...entries }) => [
  letterhead(sender, contact),
  space(20),
  line('FAX', { size: 44, bold: true }, 40),
  details(entries, 1),
  heading('Message:'),
  paragraph(message),
  space(280),
  rule(),
  space(LINE),
  paragraph(
    'This fax is confidential and meant for the intended recipient alone. If it reached you in error, call us and destroy it.',
  ),
];

export async function typeset({ face = 'sans', pages }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const fonts = await Promise.all(FACES[face].map((name) => pdf.embedFont(name)));
  for (const blocks of pages) {
    const pen = createPen(pdf.addPage(PageSizes.Letter), fonts);
    blocks.flat(Infinity).forEach((draw) => draw(pen));
  }
  return Buffer.from(await pdf.save());
}
