const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

/** Polls, because text that is still fading in has too little contrast. */
async function expectNoAxeViolations(page) {
  await expect.poll(() => listViolations(page), { timeout: 30_000 }).toEqual([]);
}

/** Requires the app's theme setting to be "system", which is the default. */
async function expectNoAxeViolationsInBothThemes(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expectNoAxeViolations(page);
  }
}

module.exports = { expectNoAxeViolationsInBothThemes };
