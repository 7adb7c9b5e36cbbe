import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { formatOf, hasPdfEnding, isPlainJpeg } from './fileFormat.js';

const picture = () => sharp({ create: { width: 48, height: 48, channels: 3, background: 'teal' } });

describe('formatOf', () => {
  test.each(['jpeg', 'png', 'gif', 'webp', 'tiff', 'avif'])('knows %s', async (format) => {
    expect(formatOf(await picture().toFormat(format).toBuffer())).toBe(format);
  });

  test.each([
    ['%PDF-1.7\n', 'pdf'],
    ['Saved from a mail program\n%PDF-1.4\n', 'pdf'],
    ['\0\0\0\x18ftypheic', 'heic'],
    ['PK\x03\x04', null],
    ['<svg xmlns="http://www.w3.org/2000/svg"/>', null],
    ['', null],
  ])('reads %j as %s', (head, format) => {
    expect(formatOf(Buffer.from(head, 'latin1'))).toBe(format);
  });
});

test('an end mark counts only at the end of a PDF', () => {
  expect(hasPdfEnding(Buffer.from('%PDF-1.7\n%%EOF\r\n'))).toBe(true);
  expect(hasPdfEnding(Buffer.from(`%PDF-1.7\n%%EOF\n${'0 obj '.repeat(500)}`))).toBe(false);
});

describe('isPlainJpeg', () => {
  test('takes colour, grey and progressive photos, and one with a clip after it', async () => {
    const colour = await picture().jpeg().toBuffer();
    const grey = await picture().toColourspace('b-w').jpeg().toBuffer();
    const progressive = await picture().jpeg({ progressive: true }).toBuffer();
    const motionPhoto = Buffer.concat([colour, Buffer.from('ftypmp42')]);
    expect([colour, grey, progressive, motionPhoto].map(isPlainJpeg)).not.toContain(false);
  });

  test('leaves CMYK to the server', async () => {
    expect(isPlainJpeg(await picture().toColourspace('cmyk').jpeg().toBuffer())).toBe(false);
  });

  test('sees a cut at any byte, even after a whole embedded thumbnail', async () => {
    const jpeg = await picture().jpeg().toBuffer();
    const segment = Buffer.from([0xff, 0xe1, 0, 0]);
    segment.writeUInt16BE(jpeg.length + 2, 2);
    const whole = Buffer.concat([jpeg.subarray(0, 2), segment, jpeg, jpeg.subarray(2)]);

    expect(isPlainJpeg(whole)).toBe(true);
    expect([...whole.keys()].filter((length) => isPlainJpeg(whole.subarray(0, length)))).toEqual(
      [],
    );
  });

  test('ends with a no on markers that hold no picture', () => {
    const noise = fc.array(fc.constantFrom(0xff, 0xda, 0xd9, 0xe1, 0, 2));
    fc.assert(
      fc.property(noise, (bytes) => !isPlainJpeg(Uint8Array.of(0xff, 0xd8, ...bytes))),
      { seed: 1 },
    );
  });
});
