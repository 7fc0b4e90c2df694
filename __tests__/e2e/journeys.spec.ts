import { expect, test } from '../support/browser';
import { copyPreview, readPdfPages } from '../support/reports';
import { addDraftRun, changeSettings, FAMILY, GRADUATE, SQUEEZED } from '../support/samples';

const formatDollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' }).format;

async function enterHousehold(app, { loans, settings }) {
  await app.launch();
  await app.pressButton('I understand');
  for (const loan of loans) {
    await app.pressButton('Add loan');
    await app.getField('Type').selectOption(loan.type);
    await app.fillFields({
      Name: loan.name,
      Balance: formatDollars(loan.balance),
      APR: `${loan.aprPct}%`,
      'Months left': String(loan.termMonths),
      'Minimum payment': String(loan.minPayment),
      'Monthly payment (principal and interest)': String(loan.currentPayment),
      'Due day': String(loan.dueDay),
    });
    if (loan.promo) {
      await app.pressButton(/^More options/);
      await app.fillFields({
        'Promotional APR': '0',
        'Last day of the promotion': loan.promo.endsOn,
      });
    }
    await app.pressButton('Save loan');
  }
  await app.pressButton(/Set your budget/);
  await app.fillFields({
    'Monthly cap': String(settings.monthlyCap),
    Buffer: String(settings.bufferAmount),
  });
  await app.getField('Goal').selectOption(settings.goal);
  await app.pressButton('Save budget');
  await app.pressButton(/Get your plan/);
}

async function buyAndRun(app) {
  await app.pressButton('Run full optimization');
  await app.pressButton(/^Buy Single run/);
  await app.pressButton('Back');
  await app.pressButton('Run full optimization');
  await app.expectText('New monthly payment');
}

async function readExportedText(app, page) {
  await app.pressButton('Export PDF');
  const pages = await readPdfPages(await copyPreview(page));
  await app.pressButton('Back');
  return pages.join(' ');
}

async function catchUpAfterOneYear(app, page) {
  await app.setToday('2028-01-10');
  await page.reload();
  await app.expectText('Behind');
  await app.pressButton(/^Log all/);
  await app.pressButton('Log');
}

test('a family goes from a fresh install to a year on Lowest cost', async ({ app, page }) => {
  const [expectedRun] = addDraftRun(changeSettings(FAMILY, { method: 'lowest_cost' })).runs;
  await enterHousehold(app, FAMILY);
  await buyAndRun(app);
  await app.openTab('Compare');
  await app.pressButton('Choose Lowest cost');
  await app.getButton('Choose Avalanche').waitFor();
  await page.reload();
  await app.expectText(formatDollars(expectedRun.totalInterest));
  expect(await readExportedText(app, page)).toContain('0% until Dec 31, 2027');
  await app.pressButton('Lock plan');
  await app.expectText('On track');
  await catchUpAfterOneYear(app, page);
  await app.expectText('Your balance matches the plan.');
});

test('a graduate with a deferred loan goes from a fresh install to a year on plan', async ({
  app,
  page,
}) => {
  await enterHousehold(app, GRADUATE);
  await buyAndRun(app);
  await app.expectText('Graduate loan (deferred) never ends at today’s payment.');
  expect(await readExportedText(app, page)).toContain('A balance grows for a while');
  await app.pressButton('Lock plan');
  await app.expectText('On track');
  await catchUpAfterOneYear(app, page);
  await app.expectText('Your balance matches the plan.');
});

test('a squeezed borrower weighs two offers, takes one and follows it for a year', async ({
  app,
  page,
}) => {
  await enterHousehold(app, SQUEEZED);
  await app.expectText('Minimums exceed budget');
  await app.openTab('Refinance');
  for (const offer of SQUEEZED.scenarios) {
    await app.pressButton('Test an offer');
    for (const { name } of SQUEEZED.loans.slice(0, 3)) {
      await page.getByRole('checkbox', { name }).click();
    }
    await app.fillFields({
      APR: String(offer.aprPct),
      'Term in months': String(offer.termMonths),
      Fees: String(offer.fees),
      'Scenario name': offer.name,
    });
    await app.pressButton('Add the fees to the amount');
    await app.pressButton('Save scenario');
  }
  await app.expectText('You pay $312.07 less a month, but it costs $5,365.73 more overall.');
  await app.pressButton('Use in a plan: Credit union');
  await buyAndRun(app);
  expect(await readExportedText(app, page)).toContain('Refinance in this plan: Credit union');
  await app.pressButton('Lock plan');
  await app.pressButton('I took this refinance');
  await app.pressButton('Close them');
  await expect(app.getButton('I took this refinance')).toBeHidden();
  await catchUpAfterOneYear(app, page);
  await app.expectText('Your balance matches the plan.');
});
