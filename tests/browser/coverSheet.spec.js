import { COVER_SIZE, coverSheetSvg } from '@faxwren/domain/coverSheet.js';
import fc from 'fast-check';
import { expect, test } from './support/test.js';

const fill = (text, length) => text.repeat(length).slice(0, length);

const HARD_TEXTS = {
  prose: 'Please find the signed referral enclosed, with the results from May. ',
  'one long word': 'W',
  'words of over half a line': `${'M'.repeat(31)} `,
  'wider words still': `${'W'.repeat(33)} `,
  'a letter a line': 'W\n',
  'blank lines': 'Item\n\n\n\n\n\n',
  'a list': 'Metformin 500 mg, twice daily with food\n',
  Vietnamese: 'Zoë Nguyễn <Intake> & Co ',
  Chinese: '请查收随附的转诊表格',
  Arabic: 'يرجى الاطلاع على الإحالة ',
  Cyrillic: 'ЩЖШ ',
  emoji: '📠',
  'pasted control characters': 'a\0\t\r\n\u2028\x1b',
};

const coverOf = (text, message = fill(text, 1000)) =>
  coverSheetSvg({
    title: 'FAX',
    rows: [
      { label: 'To', value: fill(text, 80) },
      { label: 'From', value: fill(text, 80) },
      ...['Fax', 'Phone', 'Date', 'Pages'].map((label) => ({ label, value: '(202) 555-0143' })),
      { label: 'Subject', value: fill(text, 150) },
    ],
    message,
    footnote: 'Confidential.',
  });

/** Runs in the page: lays the cover out and says whether its text stays in its place. */
function layOut(svg) {
  const parsed = new DOMParser().parseFromString(svg, 'image/svg+xml');
  const isWellFormed = !parsed.querySelector('parsererror');
  document.body.replaceChildren(parsed.documentElement);
  const overflows = (box) =>
    box.scrollHeight > box.clientHeight + 1 || box.scrollWidth > box.clientWidth;
  return {
    isWellFormed,
    overflowing: [...document.querySelectorAll('.sheet, .row, .message')]
      .filter(overflows)
      .map((box) => box.className),
  };
}

const ONE_PAGE = { isWellFormed: true, overflowing: [] };

test('the cover sheet is one page, whatever is typed on it', async ({ page }) => {
  await page.setViewportSize(COVER_SIZE);
  for (const [name, text] of Object.entries(HARD_TEXTS)) {
    expect(await page.evaluate(layOut, coverOf(text)), name).toEqual(ONE_PAGE);
  }

  const run = fc.tuple(
    fc.constantFrom(...'Wmi0 \n请щ-', 'the ', 'OK '),
    fc.integer({ min: 1, max: 40 }),
  );
  for (const runs of fc.sample(fc.array(run, { minLength: 20, maxLength: 80 }), {
    seed: 7,
    numRuns: 60,
  })) {
    const message = runs
      .map(([text, count]) => text.repeat(count))
      .join('')
      .slice(0, 1000);
    expect(await page.evaluate(layOut, coverOf(message, message)), message).toEqual(ONE_PAGE);
  }

  await page.evaluate(layOut, coverOf('x', 'Zoë Nguyễn <Intake> & Co'));
  await expect(page.locator('.message')).toHaveText('Zoë Nguyễn <Intake> & Co');
});
