import { expect, test } from '../support/browser';
import { LOAN_A } from '../support/builders';
import { addLockedRun, buildData, TWO_LOANS } from '../support/samples';

const LOCKED = { data: addLockedRun(TWO_LOANS), path: '/progress' };
const PAID_ONCE = {
  data: addLockedRun(TWO_LOANS, { paidUntil: '2027-01-20' }),
  today: '2027-01-20',
  path: '/progress/history',
};

test('one tap logs a payment of this month', async ({ app }) => {
  await app.launch(LOCKED);
  await app.pressButton('Log $340.00 for Visa, due Jan 15, 2027');
  await app.expectText('$12,660.00');
});

for (const [date, message] of [
  ['2027-01-08', 'The date cannot be in the future.'],
  ['2027-01-06', 'The balance you typed on Jan 7, 2027 already covers this.'],
]) {
  test(`a payment dated ${date} is refused`, async ({ app }) => {
    await app.launch({ ...LOCKED, path: '/entries/new' });
    await app.fillFields({ Amount: '100', Date: date });
    await app.pressButton('Save');
    await app.expectText(message);
  });
}

test('an overpayment of the last loan is clamped and ends the plan', async ({ app }) => {
  await app.launch({ ...LOCKED, data: addLockedRun(buildData([LOAN_A], { monthlyCap: 500 })) });
  await app.pressButton('Log payment');
  await app.fillFields({ Amount: '9000' });
  await app.pressButton('Save');
  await app.pressButton('Pay it off');
  await app.expectText('Every loan in this plan is paid off');
  expect(await app.readStored('entries')).toMatchObject([{ amount: 5000, balanceAfter: 0 }]);
});

test('matching a statement leaves the plan locked', async ({ app }) => {
  await app.launch(LOCKED);
  await app.pressButton(/^Match my statement/);
  await app.fillFields({ 'Statement balance': '4,950.25' });
  await app.pressButton('Save');
  await app.expectText('$12,950.25');
  expect(await app.readStored('runs')).toMatchObject([{ status: 'locked' }]);
});

test('an edited entry corrects the history', async ({ app }) => {
  await app.launch(PAID_ONCE);
  await app.pressButton(/^Visa/);
  await app.fillFields({ Amount: '400' });
  await app.pressButton('Save');
  await app.expectText('Balance $4,683.33');
});

test('a deleted entry is listed as missed again', async ({ app }) => {
  await app.launch(PAID_ONCE);
  await app.pressButton(/^Visa/);
  await app.pressButton('Delete entry');
  await app.pressButton('Delete');
  await app.pressButton('Back');
  await app.expectText('Passed with nothing logged');
});
