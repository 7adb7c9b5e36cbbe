import sharp from 'sharp';
import {
  corruptPdf,
  drawnPdf,
  faxTiff,
  ownerPasswordPdf,
  passwordPdf,
  photo,
  textPdf,
} from '../support/documents.js';
import { faxesOf } from './support/firestore.js';
import {
  addFiles,
  attachment,
  button,
  draftFiles,
  expectGrid,
  goToOrder,
  goToRecipient,
  gridPages,
  numberField,
  openSend,
  sendButton,
  shown,
} from './support/send.js';
import { DESKTOP, expect, test } from './support/test.js';

const MEGABYTE = 1024 * 1024;

test('bad files and numbers each get their reason, and the draft is kept', async ({
  page,
  signIn,
  stack,
}) => {
  const account = await signIn({ plan: 'free', creditsCents: 500 });
  const jpeg = await photo();
  const refused = {
    'Locked.pdf': [await passwordPdf(), "This PDF can't be read."],
    'Cut.pdf': [await corruptPdf(), "This PDF can't be read."],
    'Empty.pdf': [Buffer.alloc(0), "This PDF can't be read."],
    'Cut.jpg': [jpeg.subarray(0, jpeg.length >> 1), "This image can't be read."],
    'Letter.docx': [Buffer.from('PK\x03\x04 word/document.xml'), 'Only PDFs and images'],
    'Long.pdf': [await textPdf({ pages: 51 }), 'at most 50 pages'],
    'Heavy.pdf': [Buffer.concat([await textPdf()], 20 * MEGABYTE + 1), 'at most 20 MB'],
  };

  await openSend(page);
  await addFiles(page, {
    ...Object.fromEntries(Object.entries(refused).map(([name, [bytes]]) => [name, bytes])),
    'Tax form.pdf': await ownerPasswordPdf({ pages: 2 }),
  });
  for (const [name, [, reason]] of Object.entries(refused)) {
    await expect(page.getByRole('alert').filter({ hasText: name })).toContainText(reason);
  }
  await button(page, 'Order 2 pages').click();
  await goToRecipient(page);

  const badNumbers = {
    '': 'Enter a fax number.',
    '555-0143': 'Enter all 10 digits',
    'front desk': 'only digits',
    911: 'Emergency and service numbers',
    '202-555-0143 x12': 'extension',
    '+44 20 7946 0958': 'only to the US and Canada',
  };
  for (const [typed, reason] of Object.entries(badNumbers)) {
    await numberField(page).fill(typed);
    await sendButton(page).click();
    await expect(page.getByRole('alert')).toContainText(reason);
  }
  await numberField(page).fill('\u202D+1 (202) 555-0143\u202C');
  await expect(numberField(page)).toHaveValue('(202) 555-0143');

  await expect(shown(page, '$4.50')).toBeVisible();
  expect(await faxesOf(stack, account)).toEqual([]);
});

test('photos are prepared on the device, and other images by the server', async ({
  page,
  signIn,
}) => {
  const located = await sharp(await photo())
    .rotate(270)
    .resize(3100, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 44/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const tiff = await faxTiff({ pages: 2 });
  const blank = await drawnPdf((pdf) => pdf.addPage());

  await page.setViewportSize(DESKTOP);
  await signIn({ plan: 'paid', includedPagesLeft: 3, creditsCents: 100 });
  await openSend(page);
  await addFiles(page, { 'Chart.tif': tiff });
  await addFiles(page, { 'IMG_1.jpg': located }, { from: 'Photos', mimeType: 'image/jpeg' });
  await expect(attachment(page, 'IMG_1.jpg')).toContainText('1 page');
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const dropped = new DataTransfer();
      dropped.items.add(new File([new Uint8Array(bytes)], 'Blank.pdf'));
      return dropped;
    },
    [...blank],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });

  const copies = await draftFiles(page);
  const copyOf = (extension) =>
    Buffer.from(copies.find(({ path }) => path.endsWith(extension)).bytes);
  const { width, height, exif } = await sharp(copyOf('.jpeg')).metadata();
  expect({ width, isUpright: height > width, exif }).toEqual({ width: 2000, isUpright: true });
  expect(copyOf('.tiff').equals(tiff)).toBe(true);

  await goToOrder(page);
  await expectGrid(page, ['Chart.tif, page 1', 'Chart.tif, page 2', 'IMG_1.jpg', 'Blank.pdf']);
  await expect(gridPages(page).locator('img')).toHaveCount(4);
  await expect(shown(page, '3 pages from your plan')).toBeVisible();
  await expect(shown(page, '1 page × $0.10')).toBeVisible();

  await goToRecipient(page);
  await expect(shown(page, 'Page 4 looks blank.')).toBeVisible();
  await button(page, 'Change pages').click();
  await button(page, 'Delete page 4').click();
  await goToRecipient(page);
  await expect(button(page, 'Send 3 pages · Included')).toBeEnabled();
  await expect(page.getByRole('button', { name: /^Enlarge page/ })).toHaveCount(3);
});
