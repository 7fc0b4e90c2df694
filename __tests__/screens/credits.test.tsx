import { screen } from '@testing-library/react-native';

import { createLocalBilling } from '../../dev/localBilling';
import { createMemoryStorage } from '../support/memoryStorage';
import { advanceTime, pressControl, readStored, renderApp } from '../support/renderApp';
import { EMPTY_DATA } from '../support/samples';

const UNREACHABLE = 'Store unreachable, try later';
const CREDITS = { data: EMPTY_DATA, path: '/credits' };

async function buyInMode(mode) {
  const billing = createLocalBilling(createMemoryStorage());
  await renderApp({ ...CREDITS, services: { billing } });
  billing.setMode(mode);
  await pressControl(/^Buy Pack of 5 /);
}

test('without a Billing service the store is unreachable', async () => {
  await renderApp(CREDITS);
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
});

test.each(['fail', 'unreachable'])(
  'a purchase in mode %s shows the message and writes nothing',
  async (mode) => {
    await buyInMode(mode);
    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
    expect(await readStored('ledger')).toBeUndefined();
  },
);

test('a cancel is quiet and writes nothing', async () => {
  await buyInMode('cancel');
  expect(screen.queryByText(UNREACHABLE)).toBeNull();
  expect(await readStored('ledger')).toBeUndefined();
});

test('a slow store shows a spinner, then the message at 15 s', async () => {
  await buyInMode('slow');
  await advanceTime(14_900);
  expect(screen.getByLabelText('Waiting for the store')).toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
});

test('a purchase confirmed after the timeout and after leaving is credited once', async () => {
  await buyInMode('slow');
  await advanceTime(16_000);
  await pressControl('Back');
  await advanceTime(5_000);
  expect(await readStored('ledger')).toMatchObject([{ kind: 'purchase', delta: 5 }]);
});

test('a purchase confirmed while the app was closed is credited without the product list', async () => {
  const billing = {
    ...createLocalBilling(createMemoryStorage()),
    getProducts: () => Promise.reject(new Error('No product list')),
  };
  await billing.purchase('downslope.credits.5');
  await renderApp({ data: EMPTY_DATA, services: { billing } });
  expect(await readStored('ledger')).toMatchObject([{ kind: 'restore', delta: 5 }]);
});
