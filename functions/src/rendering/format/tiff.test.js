import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDocument, writeDocument } from './tiff.js';
import { readDirectories } from './tiffDirectories.js';

const SEEDED = { seed: 204, numRuns: 200 };

const size = fc.integer({ min: 1, max: 100_000 });
const resolution = fc.integer({ min: 1000, max: 1_200_000 }).map((value) => value / 1000);
const pageLists = fc.array(
  fc.record({
    width: size,
    height: size,
    dpi: fc.record({ x: resolution, y: resolution }),
    strip: fc.uint8Array({ minLength: 2 }).map((bytes) => Buffer.from(bytes)),
  }),
  { minLength: 1, maxLength: 5 },
);

test('a document reads back as it was written', () => {
  fc.assert(
    fc.property(pageLists, (pages) => {
      expect(readDocument(writeDocument(pages))).toEqual(pages);
    }),
    SEEDED,
  );
});

test('a cut document is never taken for a shorter one', () => {
  fc.assert(
    fc.property(pageLists, fc.nat(), (pages, length) => {
      const whole = writeDocument(pages);
      const cut = whole.subarray(0, length % (whole.length - 1));
      expect(() => readDocument(cut)).toThrow('This is not a stored fax.');
    }),
    SEEDED,
  );
});

test('any damage leaves only directories that have a size', () => {
  fc.assert(
    fc.property(pageLists, fc.array(fc.tuple(fc.nat(), fc.nat(255))), (pages, changes) => {
      const bytes = writeDocument(pages);
      for (const [place, byte] of changes) bytes[place % bytes.length] = byte;
      const { directories } = readDirectories(bytes);
      expect(directories.filter(({ width, height }) => width > 0 && height > 0)).toEqual(
        directories,
      );
    }),
    SEEDED,
  );
});

test('a big-endian directory that points to itself is read once', () => {
  const width = '0100 0003 00000001 06c0 0000';
  const height = '0101 0004 00000001 00000436';
  const hex = `4d4d002a 00000008 0002 ${width} ${height} 00000008`.replaceAll(' ', '');
  expect(readDirectories(Buffer.from(hex, 'hex'))).toEqual({
    directories: [{ width: 1728, height: 1078 }],
    isCut: true,
  });
});

test('long directories that lie over each other are not all read', () => {
  const [entries, count] = [1000, 500];
  // Each entry ends in the count of a directory that starts right after it.
  const pair = Buffer.from(
    '0100 0003 00000001 0008 03e8 0101 0003 00000001 0008 03e8'.replaceAll(' ', ''),
    'hex',
  );
  const bytes = Buffer.concat([
    Buffer.from('4d4d002a0000000803e8', 'hex'),
    Buffer.alloc(12 * (entries + count), pair),
  ]);
  for (let at = 0; at < count; at++) bytes.writeUInt32BE(20 + 12 * at, 10 + 12 * (entries + at));
  expect(readDirectories(bytes)).toMatchObject({ directories: { length: 2 }, isCut: true });
});
