import { expect } from '@playwright/test';
import axe from 'axe-core';

const FADE_MS = 600;

async function findingsOn(page) {
  // Loading axe costs several times what a run does, so a page gets it once.
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ content: axe.source });
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html: html.slice(0, 200), failureSummary })),
    );
}

/** Fails on any serious or critical accessibility finding on the page as it is now. */
export async function expectAccessible(page) {
  if ((await findingsOn(page)).length === 0) return;
  // A toast caught halfway through its fade has low contrast, so a finding must outlast one.
  await page.waitForTimeout(FADE_MS);
  expect(await findingsOn(page), 'accessibility findings').toEqual([]);
}
