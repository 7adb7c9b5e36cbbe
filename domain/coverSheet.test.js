import fc from 'fast-check';
import { expect, test } from 'vitest';
import { coverSheetSvg } from './coverSheet.js';
import { fitMessage, heightOf } from './coverText.js';
import { MAX_COVER_MESSAGE_LENGTH } from './limits.js';

// What is left for the message when every other field is as long as it can be.
const SMALLEST_BOX = { width: 688, height: 370, lineHeight: 1.4 };

const coverWith = (rows, message = '') =>
  coverSheetSvg({ title: 'FAX', rows, message, footnote: '' });

test('typed text stays text', () => {
  const svg = coverWith([{ label: 'To', value: 'Zoë Nguyễn <Intake> & Co' }], '</div><img src=x>');
  expect(svg).toContain('Zoë Nguyễn &lt;Intake&gt; &amp; Co');
  expect(svg).not.toContain('<img');
});

test('a row with no value is left out', () => {
  expect(coverWith([{ label: 'Subject', value: '  ' }])).not.toContain('Subject');
});

test('half an emoji, as a length limit can leave, is dropped and a whole one kept', () => {
  expect(coverWith([], '📠📠'.slice(0, 3))).toContain('>📠<');
});

test('a short message keeps its paragraphs, in large type', () => {
  const text = 'Hello,\n\nThe form is enclosed.';
  expect(fitMessage(text, SMALLEST_BOX)).toEqual({ text, fontSize: 19 });
});

test('blank lines go before any lines are joined', () => {
  expect(fitMessage(`One${'\n'.repeat(60)}Two`, SMALLEST_BOX).text).toBe('One\nTwo');
  expect(fitMessage('Item\n'.repeat(60), SMALLEST_BOX).text).toMatch(/^Item \/ Item/);
});

test('any message fits with all its words, in type that can be faxed', () => {
  const run = fc
    .tuple(fc.constantFrom('W', 'i', 'word ', ' ', '\n', 'a\n', '请', '📠'), fc.nat(70))
    .map(([text, count]) => text.repeat(count));
  const message = fc
    .array(run, { maxLength: 40, size: 'max' })
    .map((runs) => runs.join('').slice(0, MAX_COVER_MESSAGE_LENGTH));
  const words = (text) => text.split(/[\s/]+/).filter(Boolean);

  fc.assert(
    fc.property(message, (typed) => {
      const { text, fontSize } = fitMessage(typed, SMALLEST_BOX);
      expect(words(text)).toEqual(words(typed));
      expect(fontSize).toBeGreaterThanOrEqual(12);
      expect(heightOf(text, { ...SMALLEST_BOX, fontSize })).toBeLessThanOrEqual(
        SMALLEST_BOX.height,
      );
    }),
    { seed: 1 },
  );
});
