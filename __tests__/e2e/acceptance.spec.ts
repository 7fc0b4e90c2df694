import { expect, test } from '../support/browser';
import { copyPreview, readPdfPages } from '../support/reports';
import {
  addCredits,
  addDraftRun,
  addLockedRun,
  changeSettings,
  EMPTY_DATA,
  TWO_LOANS,
} from '../support/samples';

const LOAN_A_FIELDS = {
  Name: 'A',
  Balance: '5000',
  APR: '20',
  'Months left': '60',
  'Minimum payment': '150',
};
const LOAN_B_FIELDS = {
  Name: 'B',
  Balance: '8000',
  APR: '5',
  'Months left': '60',
  'Minimum payment': '160',
};

test('1: first launch leads to an empty Dashboard', async ({ app }) => {
  await app.launch();
  await app.pressButton('I understand');
  await app.expectText('No loans yet');
  await app.expectText('$0.00');
});

test('2: a new loan gets a suggested payment and a card', async ({ app }) => {
  await app.launch({ data: EMPTY_DATA });
  await app.pressButton('Add loan');
  await app.fillFields({
    Name: 'Car',
    Balance: '10000',
    APR: '6',
    'Months left': '60',
    'Minimum payment': '190',
  });
  await app.expectText('Suggested payment: $193.33');
  await app.pressButton('Save loan');
  await expect(app.getButton(/^Car/)).toContainText('$10,000.00');
});

test('3: an APR of 120 is refused on its field', async ({ app, page }) => {
  await app.launch({ data: EMPTY_DATA, path: '/loans/new' });
  await app.fillFields({ ...LOAN_A_FIELDS, APR: '120' });
  await app.pressButton('Save loan');
  await expect(page.getByRole('alert').first()).toHaveText('Enter 0 to 99.99.');
  await expect(app.getField('APR')).toBeFocused();
  expect(await app.readStored('loans')).toEqual([]);
});

test('4: avalanche gives A 340 and B 160 for one credit', async ({ app }) => {
  await app.launch({ data: EMPTY_DATA });
  await app.addLoan(LOAN_A_FIELDS);
  await app.addLoan(LOAN_B_FIELDS);
  await app.pressButton(/Set your budget/);
  await app.fillFields({ 'Monthly cap': '500' });
  await app.pressButton('Save budget');
  await app.pressButton('0 credits');
  await app.pressButton(/^Buy Single run/);
  await app.pressButton('Back');
  await app.openTab('Optimize');
  await app.pressButton('Run full optimization');

  await expect(app.getField('A')).toContainText('$340.00');
  await expect(app.getField('B').getByLabel('new payment $160.00')).toBeVisible();
  await app.openTab('Dashboard');
  await expect(app.getButton('0 credits')).toBeVisible();
});

test('5: minimums above the cap block the run free of charge', async ({ app }) => {
  await app.launch({
    data: addCredits(changeSettings(TWO_LOANS, { monthlyCap: 300 }), 1),
    path: '/optimize',
  });
  await app.pressButton('Run full optimization');
  await app.expectText('Minimums exceed budget. No credit was used.');
  await app.expectText('Costs 1 credit · 1 left');
});

test('6: Run opens Credits when there are none', async ({ app, page }) => {
  await app.launch({ data: TWO_LOANS, path: '/optimize' });
  await app.pressButton('Run full optimization');
  await expect(page.getByRole('heading', { name: 'Credits' })).toBeVisible();
});

test('7: the refinance preview needs no credit', async ({ app, page }) => {
  await app.launch({ data: TWO_LOANS, path: '/refinance' });
  await app.pressButton('Test an offer');
  await page.getByRole('checkbox', { name: 'Visa' }).click();
  await page.getByRole('checkbox', { name: 'Car' }).click();
  await app.fillFields({ APR: '4.5', 'Term in months': '48' });
  await expect(page.getByLabel(/^Monthly payment\./)).toContainText('$296.45');
  await expect(page.getByLabel(/^Break-even\./)).toContainText('Month 1');
  expect(await app.readStored('ledger')).toBeUndefined();
});

test('8: editing a balance makes the locked plan stale', async ({ app }) => {
  await app.launch({ data: addDraftRun(TWO_LOANS), path: '/optimize/run-1' });
  await app.pressButton('Lock plan');
  await app.expectText('Still to pay');
  await app.openTab('Dashboard');
  await app.pressButton(/^Visa/);
  await app.fillFields({ Balance: '4500' });
  await app.pressButton('Save loan');
  await app.expectText('stale – re-run');
});

test('9: a logged payment lowers the balance and adds a chart point', async ({ app, page }) => {
  await app.launch({ data: addLockedRun(TWO_LOANS), path: '/progress' });
  await app.pressButton('Log payment');
  await app.fillFields({ Amount: '500' });
  await app.pressButton('Save');
  await app.expectText('$12,500.00');
  const chart = page.getByRole('img', { name: 'from $13,000.00 to $12,500.00' });
  await expect(chart.locator('path[style*="fill: rgb(13, 148, 136)"]')).toHaveCount(2);
});

test('10: the PDF holds the payment, split, dates, warnings and disclaimer', async ({
  app,
  page,
}) => {
  await app.launch({ data: addDraftRun(TWO_LOANS), path: '/optimize/run-1' });
  await app.pressButton('Export PDF');
  const pages = await readPdfPages(await copyPreview(page));
  expect(pages[0]).toContain('New monthly payment $500.00');
  expect(pages[0]).toContain('Visa $150.00 $340.00 Jun 15, 2028 $783.51');
  expect(pages[0]).toContain('Car $160.00 $160.00 May 15, 2029 $649.48');
  expect(pages[0]).toContain('Close to your cap');
  expect(pages.join(' ')).toContain('It does not give financial, legal or tax advice');
});

test('10: sharing opens the print dialog under the file name', async ({ app, page }) => {
  await app.launch({ data: addDraftRun(TWO_LOANS), path: '/report/run-1' });
  await page.frameLocator('iframe').getByText('Loan payment plan').waitFor();
  await page.locator('iframe').evaluate((frame) => {
    frame.contentWindow.print = () => frame.setAttribute('data-printed-as', document.title);
  });
  await app.pressButton('Share PDF');
  await expect(page.locator('iframe')).toHaveAttribute(
    'data-printed-as',
    'Downslope-plan-2027-01-07',
  );
});

test('11: everything but purchasing works offline', async ({ app, page, context }) => {
  await app.launch({ data: addCredits(changeSettings(EMPTY_DATA, { monthlyCap: 500 }), 1) });
  await context.setOffline(true);
  // A machine without a network is offline already, so the browser would not fire this itself.
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await app.addLoan(LOAN_A_FIELDS);
  await app.pressButton(/^A Personal/);
  await app.fillFields({ Balance: '4000' });
  await app.pressButton('Save loan');
  await app.openTab('Optimize');
  await app.pressButton('Run full optimization');
  await app.expectText('New monthly payment');
  await app.openTab('Dashboard');
  await app.pressButton('0 credits');
  await app.expectText('Store unreachable, try later');
});

test('12: restoring a credited purchase changes nothing', async ({ app }) => {
  await app.launch({ data: EMPTY_DATA, path: '/credits' });
  await app.pressButton(/^Buy Pack of 5 /);
  await app.expectText('5 credits added');
  await app.pressButton('Restore purchases');
  await app.expectText('No new purchases to add');
  expect(await app.readStored('ledger')).toMatchObject([{ kind: 'purchase', delta: 5 }]);
});
