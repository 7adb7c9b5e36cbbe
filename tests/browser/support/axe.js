import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical accessibility finding on the page as it is now. */
export async function expectAccessible(page) {
  // Loading axe costs several times what a run does, so a page gets it once.
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ content: axe.source });
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html: html.slice(0, 200), failureSummary })),
    );
  expect(findings, 'accessibility findings').toEqual([]);
}
