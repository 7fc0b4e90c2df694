import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';

import { advanceTime, fillFields, pressControl, readStored, renderApp } from '../support/renderApp';
import { changeSettings, EMPTY_DATA, TWO_LOANS } from '../support/samples';

const NEW_LOAN = { data: EMPTY_DATA, path: '/loans/new' };
const FIELDS = {
  Name: 'Car',
  Balance: '10000',
  APR: '6',
  'Months left': '60',
  'Minimum payment': '190',
};
const PAYMENT_LABEL = 'Monthly payment (principal and interest)';

async function pickDate(label, date) {
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
    await pressControl(label);
    return;
  }
  await pressControl(label);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await pressControl('Done');
}

async function pickOption(label, value) {
  if (Platform.OS === 'ios') await pressControl(label);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
  if (Platform.OS === 'ios') await pressControl('Done');
}

test('a deep link waits behind the disclaimer', async () => {
  const view = await renderApp({ path: '/loans/new' });
  expect(view.getPathname()).toBe('/welcome');
});

test('accepting the disclaimer opens the Dashboard', async () => {
  await renderApp();
  await pressControl('I understand');
  expect(screen.getByText('No loans yet')).toBeOnTheScreen();
});

test('the Dashboard alerts when today’s payments reach the threshold', async () => {
  await renderApp({ data: changeSettings(TWO_LOANS, { monthlyCap: 340 }) });
  expect(
    screen.getByText('$310.00 a month is at or above 90% of your $340.00 cap.'),
  ).toBeOnTheScreen();
});

test.each([
  ['the suggestion', FIELDS, '193.33'],
  ['a higher minimum', { ...FIELDS, 'Minimum payment': '220' }, '220'],
  ['what the user typed', { [PAYMENT_LABEL]: '300', ...FIELDS }, '300'],
])('the payment follows %s', async (_, fields, expected) => {
  await renderApp(NEW_LOAN);
  await fillFields(fields);
  expect(screen.getByLabelText(PAYMENT_LABEL)).toHaveDisplayValue(expected);
});

test('the native pickers set the type and the start date', async () => {
  await renderApp(NEW_LOAN);
  await fillFields(FIELDS);
  await pickOption('Type', 'auto');
  await pickDate('Start date', new Date(2025, 2, 31));
  await pressControl('Save loan');
  expect(await readStored('loans')).toMatchObject([{ type: 'auto', startDate: '2025-03-31' }]);
});

test('a payment under the minimum is refused aloud', async () => {
  await renderApp(NEW_LOAN);
  await fillFields({ ...FIELDS, [PAYMENT_LABEL]: '100' });
  await pressControl('Save loan');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    `${PAYMENT_LABEL}: This is below the $190.00 minimum.`,
  );
});

test('a deferred loan is saved and flagged on its card', async () => {
  await renderApp(NEW_LOAN);
  await fillFields({ ...FIELDS, 'Minimum payment': '0', [PAYMENT_LABEL]: '0' });
  await pressControl('Save loan');
  expect(screen.getByRole('button', { name: /^Car/ })).toHaveTextContent(/Never pays off/);
});

test('a failed save is shown and keeps what was typed', async () => {
  await renderApp(NEW_LOAN);
  await fillFields(FIELDS);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await pressControl('Save loan');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance')).toHaveDisplayValue('10000');
});

test('the system’s Back asks before it drops changes', async () => {
  const view = await renderApp(NEW_LOAN);
  await fillFields({ Name: 'Half typed' });
  act(() => router.back());
  await advanceTime();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(view.getPathname()).toBe('/loans/new');
});

test.each([
  ['Cancel', 2],
  ['Delete', 1],
])('answering %s to a deletion leaves %d loans', async (answer, loanCount) => {
  await renderApp({ data: TWO_LOANS, path: '/loans/loan-1' });
  await pressControl('Delete loan');
  await pressControl(answer);
  expect(await readStored('loans')).toHaveLength(loanCount);
});
