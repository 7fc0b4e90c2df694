import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { VictoryLine, VictoryScatter } from 'victory-native';

import { createLocalRateSource } from '../../dev/localRateSource';
import { advanceTime, fillFields, pressControl, readStored, renderApp } from '../support/renderApp';
import {
  addCredits,
  addDraftRun,
  addLockedRun,
  FAMILY,
  SQUEEZED,
  TWO_LOANS,
} from '../support/samples';

const DRAFT = { data: addDraftRun(TWO_LOANS), path: '/optimize/run-1' };

async function layOutChart() {
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 320, height: 196 } },
  });
  await advanceTime();
}

test('a run shows its split', async () => {
  await renderApp({ data: addCredits(TWO_LOANS, 1), path: '/optimize' });
  await pressControl('Run full optimization');
  expect(screen.getByText('$150.00 minimum + $190.00 extra')).toBeOnTheScreen();
});

test('locking a plan leads to Progress', async () => {
  const view = await renderApp(DRAFT);
  await pressControl('Lock plan');
  expect(view.getPathname()).toBe('/progress');
});

test('Compare draws a line for each option', async () => {
  await renderApp(DRAFT);
  await pressControl('Compare', 'tab');
  await layOutChart();
  expect(screen.UNSAFE_getAllByType(VictoryLine)).toHaveLength(4);
});

test('the schedule is shared as a CSV file', async () => {
  await renderApp(DRAFT);
  await pressControl('Steps', 'tab');
  await pressControl('Share as CSV');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options.mimeType).toBe('text/csv');
  expect(await new File(uri).text()).toContain('2027-01-15,Visa,340.00');
});

test('a logged payment adds a point to the Progress chart', async () => {
  await renderApp({ data: addLockedRun(TWO_LOANS), path: '/progress' });
  await pressControl(/^Log \$340.00 for Visa/);
  await layOutChart();
  expect(screen.UNSAFE_getByType(VictoryScatter).props.data).toMatchObject([
    { y: 13_000 },
    { y: 12_660 },
  ]);
});

test('the slider updates the fit', async () => {
  await renderApp({ data: TWO_LOANS, path: '/budget' });
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 300);
  await advanceTime();
  expect(screen.getByText('Minimums exceed budget by $10.00')).toBeOnTheScreen();
});

test('Lowest cost shows avalanche’s figures "or better"', async () => {
  await renderApp({ data: FAMILY, path: '/budget' });
  await pressControl('Lowest cost', 'radio');
  expect(screen.getByText('Mar 2038 or better')).toBeOnTheScreen();
});

test('a scenario can be renamed', async () => {
  await renderApp({ data: SQUEEZED, path: '/scenarios/offer-1' });
  await fillFields({ 'Scenario name': '  Bank  ' });
  await pressControl('Save scenario');
  expect(await readStored('scenarios')).toMatchObject([
    { name: 'Bank', amount: 22_600 },
    { name: 'Online lender' },
  ]);
});

test('a scenario whose loan is gone says so', async () => {
  await renderApp({ data: { ...SQUEEZED, loans: SQUEEZED.loans.slice(1) }, path: '/refinance' });
  expect(screen.getAllByText(/^A loan in this scenario is gone/)).toHaveLength(2);
});

test.each([
  ['none', 'unavailable'],
  ['error', 'unavailable'],
  ['fixed', '6.25%'],
])('a rate source in mode %s reads %s', async (mode, expected) => {
  const rateSource = createLocalRateSource();
  rateSource.setMode(mode);
  await renderApp({ data: TWO_LOANS, path: '/refinance', services: { rateSource } });
  expect(screen.getByText(`Reference rate: ${expected}`)).toBeOnTheScreen();
});
