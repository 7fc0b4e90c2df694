import { expect, test } from '../support/browser';
import { buildRule } from '../support/builders';
import { addCredits, changeSettings, TWO_LOANS } from '../support/samples';

const BUDGET = { data: TWO_LOANS, path: '/budget' };

test('the offered fixes alone take a blocked budget to one that fits, free', async ({ app }) => {
  const settings = {
    monthlyCap: 320,
    bufferAmount: 20,
    loanRules: [buildRule('loan-2', { atLeast: 300 })],
  };
  await app.launch({ data: addCredits(changeSettings(TWO_LOANS, settings), 2), path: '/optimize' });
  await app.pressButton('Open Budget & rules');
  await app.pressButton('Drop the floor on Car');
  await app.expectText('Minimums exceed budget by $10.00');
  await app.pressButton('Raise the cap to $330.00');
  await app.expectText('Fits, $0.00 a month to spare');
  await app.pressButton('Save budget');
  await app.expectText('Costs 1 credit · 2 left');
  await expect(app.getText('Minimums exceed budget')).toBeHidden();
});

test('a what-if is compared with the saved budget and not stored', async ({ app }) => {
  await app.launch(BUDGET);
  await app.fillFields({ 'Monthly cap': '400' });
  await app.expectText('$100.00 less a month: 9 months later, $567.30 more interest');
  expect(await app.readStored('settings')).toMatchObject({ monthlyCap: 500 });
});

test('the slider sets the cap', async ({ app, page }) => {
  await app.launch(BUDGET);
  const getSliderBox = () => page.getByRole('slider').boundingBox();
  // The slider takes its width from a layout event.
  await expect.poll(async () => (await getSliderBox()).width).toBeGreaterThan(300);
  const { x, y, width, height } = await getSliderBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(app.getField('Monthly cap')).toHaveValue('775');
});

test('lowering the cap under the buffer says why the what-if is gone', async ({ app }) => {
  await app.launch({ ...BUDGET, data: changeSettings(TWO_LOANS, { bufferAmount: 100 }) });
  await app.fillFields({ 'Monthly cap': '50' });
  await app.expectText('The buffer must be less than the cap.');
});

test('an applied fix counts as an unsaved change', async ({ app }) => {
  await app.launch(BUDGET);
  await app.pressButton('Set the buffer to $51.00');
  await app.pressButton('Close');
  await app.expectText('Discard your changes?');
});

test('a loan cap under its own floor is refused on the field', async ({ app }) => {
  await app.launch(BUDGET);
  await app.pressButton(/^Rules for each loan/);
  await app.pressButton(/^Visa/);
  await app.fillFields({ 'Pay at least': '250', 'Pay at most': '200' });
  await app.pressButton('Apply');
  await app.expectText('This is under your own floor of $250.00.');
});

test('a one-off extra changes the what-if', async ({ app }) => {
  await app.launch(BUDGET);
  await app.pressButton(/^Extras and lean months/);
  await app.pressButton('Add a one-off extra');
  await app.fillFields({ Amount: '2,000' });
  await app.selectOption('Month', 'April');
  await app.pressButton('Add');
  await app.expectText('Debt-free Dec 2028 · $943.91 interest');
});

test('a lean first month is named beside the usual payment', async ({ app }) => {
  await app.launch({ data: addCredits(TWO_LOANS, 1), path: '/budget' });
  await app.pressButton(/^Extras and lean months/);
  await app.pressButton('Add a lean month');
  await app.pressButton('Add');
  await app.pressButton('Save budget');
  await app.openTab('Optimize');
  await app.pressButton('Run full optimization');
  await app.expectText('Jan 2027 is a lean month. The usual payment is $500.00.');
});

test('"debt-free by" finds a cap that meets the date', async ({ app }) => {
  await app.launch(BUDGET);
  await app.pressButton(/^Debt-free by/);
  await app.selectOption('Year', '2028');
  await app.pressButton('Use this cap');
  await app.expectText(/^Debt-free May 2028/);
});
