import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/browser';
import { SAMPLE_REPORTS } from '../support/reports';
import { addCredits, addDraftRun, changeSettings, TWO_LOANS } from '../support/samples';

const DRAFT = { data: addDraftRun(TWO_LOANS), path: '/optimize/run-1' };

test('a double tap spends one credit', async ({ app }) => {
  await app.launch({ data: addCredits(TWO_LOANS, 3), path: '/optimize' });
  await app.getButton('Run full optimization').dblclick();
  await expect.poll(() => app.readStored('runs')).toHaveLength(1);
  await app.openTab('Dashboard');
  await expect(app.getButton('2 credits')).toBeVisible();
});

test('another method for the same inputs is offered free', async ({ app }) => {
  await app.launch({ data: changeSettings(DRAFT.data, { method: 'snowball' }), path: '/optimize' });
  await app.pressButton('Open it free');
  await app.expectText('Faster payoff · Snowball · From Jan 2027');
});

test('a dearer plan reads as a cost', async ({ app }) => {
  const loans = TWO_LOANS.loans.map((loan) => ({ ...loan, currentPayment: 400 }));
  await app.launch({ ...DRAFT, data: addDraftRun({ ...TWO_LOANS, loans }) });
  await app.expectText(/^Costs \$[\d,.]+ more$/);
  await expect(app.getText(/^Saves/)).toBeHidden();
});

test('a draft whose loan was deleted keeps its figures but cannot be locked', async ({ app }) => {
  await app.launch({ ...DRAFT, data: { ...DRAFT.data, loans: TWO_LOANS.loans.slice(1) } });
  await app.expectText('$1,432.99');
  await expect(app.getButton('Lock plan')).toBeHidden();
});

test('the schedule of one loan downloads as CSV', async ({ app, page }) => {
  await app.launch(DRAFT);
  await app.openTab('Steps');
  await app.selectOption('Loans in the schedule', 'Visa');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Share as CSV'),
  ]);
  const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(lines[1]).toBe('2027-01-15,Visa,340.00,83.33,256.67,4743.33');
  expect(lines).toHaveLength(19);
});

test('a 600-month schedule scrolls to its last year with few rows mounted', async ({
  app,
  page,
}) => {
  await app.launch({
    ...DRAFT,
    data: SAMPLE_REPORTS.find(({ name }) => name === 'fifty-years').data,
  });
  await app.openTab('Steps');
  await app.getText('Monthly schedule').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByLabel(/^2076,/)).toBeVisible({ timeout: 300 });
  }).toPass();
  expect(await page.getByLabel(/Principal/).count()).toBeLessThan(100);
});

test('a deleted run leaves the list without a refund', async ({ app }) => {
  await app.launch({ data: addCredits(TWO_LOANS, 1), path: '/optimize' });
  await app.pressButton('Run full optimization');
  await app.pressButton('Delete run');
  await app.pressButton('Delete');
  await app.expectText('Costs 1 credit · 0 left');
  await expect(app.getText('Past runs')).toBeHidden();
});
