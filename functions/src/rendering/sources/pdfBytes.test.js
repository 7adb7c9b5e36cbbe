import fc from 'fast-check';
import { expect, test } from 'vitest';
import { traitsOfImage } from './pdfBytes.js';

const IMAGE = { width: 8, height: 4, filter: 'CCITTFaxDecode' };
const ENTRIES = ['/Subtype /Image', '/Width 8', '/Height 4', '/Filter /CCITTFaxDecode'];

const object = (entries, data) => `7 0 obj\n<<${entries}>>\nstream\r\n${data}\nendstream endobj\n`;
const traitsIn = (file) => traitsOfImage(Buffer.from(file), Buffer.from('plain data'), IMAGE);

test("an image's mask is found in any order and spacing, encrypted or not", () => {
  const all = [...ENTRIES, '/SMask 9 0 R', '/DecodeParms <</K -1>>'];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(all, { minLength: all.length }),
      fc.constantFrom('', ' ', '\r\n  '),
      fc.constantFrom('plain data', 'enciphered'),
      (entries, space, data) => {
        const traits = traitsIn(object(entries.join(space), data));
        expect(traits).toMatchObject({ isMasked: true, isGroup4: true, isStencil: false });
      },
    ),
    { seed: 17, numRuns: 100 },
  );
});

test('encrypted images of one size that disagree are left to PDFium', () => {
  const plain = object(ENTRIES.join(''), 'enciphered');
  const stencil = object(`${ENTRIES.join('')}/ImageMask true`, 'enciphered');
  expect(traitsIn(stencil + stencil)).toMatchObject({ isStencil: true });
  expect(traitsIn(plain + stencil)).toBeNull();
});
