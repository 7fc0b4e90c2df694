import { expect, test } from '../support/browser';
import { addLockedRun, EMPTY_DATA, TWO_LOANS } from '../support/samples';

for (const path of [
  '/',
  '/optimize',
  '/loans/new',
  '/settings',
  '/report/run-1',
  '/_sitemap',
  '/unknown',
]) {
  test(`a deep link to ${path} stops at the disclaimer`, async ({ app }) => {
    await app.launch({ path });
    await expect(app.getButton('I understand')).toBeVisible();
  });
}

test('keeping unsaved changes keeps the typed text', async ({ app }) => {
  await app.launch({ data: EMPTY_DATA, path: '/loans/new' });
  await app.fillFields({ Name: 'Half typed' });
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await expect(app.getField('Name')).toHaveValue('Half typed');
});

test('discarding unsaved changes leaves the editor', async ({ app }) => {
  await app.launch({ data: EMPTY_DATA, path: '/loans/new' });
  await app.fillFields({ Name: 'Half typed' });
  await app.pressButton('Close');
  await app.pressButton('Discard');
  await app.expectText('No loans yet');
});

for (const path of ['/loans/new', '/loans/loan-1', '/budget', '/scenarios/new', '/entries/new']) {
  test(`the untouched editor at ${path} closes without a question`, async ({ app }) => {
    await app.launch({ data: addLockedRun(TWO_LOANS), path });
    await app.pressButton('Close');
    await app.expectText('Total balance');
  });
}

test('a plan opened from Progress has Optimize beneath it', async ({ app }) => {
  await app.launch({ data: addLockedRun(TWO_LOANS), path: '/progress' });
  await app.pressButton(/^View the plan/);
  await app.pressButton('Back');
  await expect(app.getButton('Run full optimization')).toBeVisible();
});
