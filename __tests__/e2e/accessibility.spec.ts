import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/browser';
import { openReportPage, SAMPLE_REPORTS } from '../support/reports';
import { openScreenState, SCREEN_STATES } from '../support/screenStates';

test.use({ viewport: { width: 320, height: 640 } });

async function listViolations(page) {
  // The report's frame allows no script, so axe checks that document in a page of its own.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
}

function findClippedTexts() {
  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => element.tagName !== 'INPUT' && element.checkVisibility())
    .filter(
      (element) =>
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().right > window.innerWidth,
    )
    .map((element) => element.textContent);
}

/** A browser has no system text size, so this scales the text. Tab bar labels keep their size. */
function enlargeText(scale) {
  for (const element of document.querySelectorAll('[dir="auto"]:not(a[role="tab"] *)')) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

for (const state of SCREEN_STATES) {
  test(`${state.name} is accessible at 320 wide`, async ({ app, page }) => {
    await openScreenState(app, page, state);
    expect(await listViolations(page)).toEqual([]);
    expect(await page.evaluate(findClippedTexts)).toEqual([]);
    await page.evaluate(enlargeText, 1.5);
    expect(await page.evaluate(findClippedTexts)).toEqual([]);
  });
}

test('a tab is accessible after another was visited', async ({ app, page }) => {
  await openScreenState(
    app,
    page,
    SCREEN_STATES.find(({ name }) => name === 'dashboard'),
  );
  await app.openTab('Optimize');
  await app.expectText('What goes in');
  expect(await listViolations(page)).toEqual([]);
});

test('the report is accessible', async ({ app, page }) => {
  expect(await listViolations(await openReportPage(app, page, SAMPLE_REPORTS[2]))).toEqual([]);
});
