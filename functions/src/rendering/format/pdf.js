// Written by hand because receipts quote this file's SHA-256: its bytes must never change with a
// library's version.

const FIRST_PAGE_OBJECT = 3;
const OBJECTS_PER_PAGE = 3;

const text = (string) => Buffer.from(string, 'latin1');
const points = (dots, dpi) => ((dots * 72) / dpi).toFixed(3);
const pageId = (index) => FIRST_PAGE_OBJECT + index * OBJECTS_PER_PAGE;

const stream = (entries, data) =>
  Buffer.concat([
    text(`<<${entries}/Length ${data.length}>>\nstream\n`),
    data,
    text('\nendstream'),
  ]);

function pageObjects({ width, height, dpi, strip }, index) {
  const id = pageId(index);
  const [across, down] = [points(width, dpi.x), points(height, dpi.y)];
  return [
    text(
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${across} ${down}]/Contents ${id + 1} 0 R` +
        `/Resources<</XObject<</Fax ${id + 2} 0 R>>>>>>`,
    ),
    stream('', text(`q ${across} 0 0 ${down} 0 0 cm /Fax Do Q`)),
    stream(
      `/Type/XObject/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/DeviceGray` +
        `/BitsPerComponent 1/Filter/CCITTFaxDecode/DecodeParms<</K -1/Columns ${width}/Rows ${height}>>`,
      strip,
    ),
  ];
}

/** A PDF that holds each page's Group 4 strip as it is, at its true size. */
export function pdfOfPages(pages) {
  const kids = pages.map((_, index) => `${pageId(index)} 0 R`).join(' ');
  const objects = [
    text('<</Type/Catalog/Pages 2 0 R>>'),
    text(`<</Type/Pages/Count ${pages.length}/Kids[${kids}]>>`),
    ...pages.flatMap(pageObjects),
  ].map((body, index) => Buffer.concat([text(`${index + 1} 0 obj\n`), body, text('\nendobj\n')]));

  const header = text('%PDF-1.4\n%\xe2\xe3\xcf\xd3\n');
  const size = objects.length + 1;
  let table = `xref\n0 ${size}\n0000000000 65535 f \n`;
  let offset = header.length;
  for (const object of objects) {
    table += `${String(offset).padStart(10, '0')} 00000 n \n`;
    offset += object.length;
  }
  const trailer = `trailer\n<</Size ${size}/Root 1 0 R>>\nstartxref\n${offset}\n%%EOF\n`;
  return Buffer.concat([header, ...objects, text(table + trailer)]);
}
