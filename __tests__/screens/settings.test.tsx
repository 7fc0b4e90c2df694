import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { serializeBackup } from '@/shared/lib/storage/backup';

import { TIMESTAMP } from '../support/builders';
import { pressControl, readStored, renderApp } from '../support/renderApp';
import { FAMILY, TWO_LOANS } from '../support/samples';

const SETTINGS = { data: TWO_LOANS, path: '/settings' };

test.each([
  ['Replace', FAMILY.loans],
  ['Cancel', TWO_LOANS.loans],
])('answering %s to a picked backup', async (answer, expectedLoans) => {
  await renderApp(SETTINGS);
  const file = new File(Paths.cache, 'picked.json');
  file.create({ overwrite: true });
  file.write(serializeBackup(FAMILY, TIMESTAMP));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri }] });
  await pressControl(/^Restore from a file/);
  await pressControl(answer);
  expect(await readStored('loans')).toEqual(expectedLoans);
});

test('a reset stopped at the second question erases nothing', async () => {
  await renderApp(SETTINGS);
  for (const name of [/^Reset all data/, 'Continue', 'Cancel']) await pressControl(name);
  expect(await readStored('loans')).toHaveLength(2);
});

test('a reset deletes exported files', async () => {
  await renderApp(SETTINGS);
  await pressControl(/^Back up to a file/);
  const exportedFile = new File(shareAsync.mock.lastCall[0]);
  expect(exportedFile.exists).toBe(true);
  for (const name of [/^Reset all data/, 'Continue', 'Erase']) await pressControl(name);
  expect(exportedFile.exists).toBe(false);
});

test('a render error shows the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const SettingsFooter = () => {
    throw new Error('Render failure');
  };
  await renderApp({ ...SETTINGS, services: { SettingsFooter } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
