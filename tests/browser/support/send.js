import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Earlier steps stay mounted beneath the one in front, so their text is left out. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const attachment = (page, name) => page.getByRole('group', { name, exact: true });

export const gridPages = (page) => page.getByRole('button', { name: /^Page \d+: / });

export const sendButton = (page) => page.getByRole('button', { name: /^Send \d+ page/ });

export const numberField = (page) => page.getByRole('textbox', { name: 'Fax number' });

export const openSend = (page) => page.getByRole('link', { name: 'Send' }).click();

/** `files` maps names to bytes. */
export async function addFiles(page, files, { from = 'Files', mimeType = '' } = {}) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, from).click();
  const payloads = Object.entries(files).map(([name, buffer]) => ({ name, mimeType, buffer }));
  await (await chooser).setFiles(payloads);
}

/** `fields` maps the form's labels to text. */
export async function addCover(page, fields = {}) {
  await page.getByRole('switch', { name: 'Cover sheet' }).click();
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await button(page, 'Done').click();
}

export const goToOrder = (page) =>
  page.getByRole('button', { name: /^(Order|Review) \d+ page/ }).click();

export const goToRecipient = (page) => button(page, 'Choose recipient').click();

export async function expectGrid(page, names) {
  const labels = () => gridPages(page).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
  await expect.poll(labels).toEqual(names.map((name, at) => `Page ${at + 1}: ${name}`));
}

/** Runs in the page. The grid ignores a press until it has measured and placed its tiles. */
function isPlacedByGrid(tile) {
  for (let box = tile; box.offsetWidth < 2 * tile.offsetWidth; box = box.parentElement) {
    if (getComputedStyle(box).position === 'absolute') return true;
  }
  return false;
}

/** Holds the page at position `from` until it lifts, and drops it on the one at `to`. */
export async function dragPage(page, from, to) {
  const tile = (number) => page.getByRole('button', { name: `Page ${number}: ` });
  await expect.poll(() => tile(from).evaluate(isPlacedByGrid)).toBe(true);
  await tile(from).hover();
  const { x, y, width, height } = await tile(to).boundingBox();
  await page.mouse.down();
  await expect
    .poll(async () => (await tile(from).boundingBox()).width)
    .toBeGreaterThan(width * 1.09);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

/** The draft's own copies in the browser, as `{path, bytes}`. */
export const draftFiles = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('faxwren-drafts'));
    const store = database.transaction('files').objectStore('files');
    const [paths, contents] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
    return paths.map((path, at) => ({ path, bytes: contents[at] }));
  });
