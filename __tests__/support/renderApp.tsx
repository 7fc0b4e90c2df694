import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/shell/AppProviders';

import { TODAY } from './builders';
import { setToday } from './memoryStorage';
import { toStorageEntries } from './samples';

const US_LOCALE = { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' };

export function advanceTime(milliseconds = 10) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the real routes and providers. Like the production entry, it hands in no service. */
export async function renderApp({
  data = {},
  path = '/',
  services = {},
  locale = US_LOCALE,
  today = TODAY,
} = {}) {
  jest.clearAllMocks();
  setToday(today);
  useLocales.mockReturnValue([locale]);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(toStorageEntries(data));
  const view = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  await advanceTime();
  return view;
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function fillFields(valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
  }
}

export async function readStored(name) {
  return JSON.parse(await AsyncStorage.getItem(`downslope/${name}`))?.data;
}
