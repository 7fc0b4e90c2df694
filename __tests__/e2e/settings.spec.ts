import { expect, test } from '../support/browser';
import { addCredits, addLockedRun, TWO_LOANS } from '../support/samples';

const SETTINGS = { data: addCredits(addLockedRun(TWO_LOANS), 3), path: '/settings' };

async function resetData(app) {
  await app.pressButton(/^Reset all data/);
  await app.pressButton('Continue');
  await app.pressButton('Erase');
  await app.pressButton('I understand');
}

async function pickBackup(app, page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressButton(/^Restore from a file/),
  ]);
  await chooser.setFiles(file);
}

test('reset erases everything but the credits', async ({ app, page }) => {
  await app.launch(SETTINGS);
  await resetData(app);
  await app.expectText('No loans yet');
  await page.reload();
  await app.expectText('3 credits');
});

test('a backup brings the data back after a reset', async ({ app, page }) => {
  await app.launch(SETTINGS);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton(/^Back up to a file/),
  ]);
  await resetData(app);
  await app.pressButton('Settings');
  await pickBackup(app, page, await download.path());
  await app.expectText('The backup holds 2 loans, 1 run, 0 scenarios and 0 entries.');
  await app.pressButton('Replace');
  await app.pressButton('Back');
  await app.expectText('Debt-free May 2029');
});

test('a foreign file is named as such and changes nothing', async ({ app, page }) => {
  await app.launch(SETTINGS);
  await pickBackup(app, page, {
    name: 'other.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"loans":[]}'),
  });
  await app.expectText('That file is not a Downslope backup.');
  expect(await app.readStored('loans')).toHaveLength(2);
});

test('a corrupt collection shows a toast and starts empty', async ({ app }) => {
  await app.launch({ data: { ...TWO_LOANS, loans: 'corrupt' } });
  await app.expectText('Could not load data');
  await app.expectText('No loans yet');
});

test('the currency changes the sign only', async ({ app }) => {
  await app.launch(SETTINGS);
  await app.selectOption('Currency', 'GBP');
  await app.pressButton('Back');
  await app.expectText('£13,000.00');
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('amounts are read and shown in the local format', async ({ app }) => {
    await app.launch();
    await app.pressButton('I understand');
    await app.addLoan({
      Name: 'Auto',
      Balance: '10.000',
      APR: '6,0',
      'Months left': '60',
      'Minimum payment': '193,50',
    });
    await expect(app.getButton(/^Auto/)).toContainText(/10\.000,00\s€.*193,50\s€/);
  });
});
