import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressControl, readStored, renderApp } from '../support/renderApp';
import { addDraftRun, TWO_LOANS } from '../support/samples';

const REPORT = { data: addDraftRun(TWO_LOANS), path: '/report/run-1' };
const createPendingPromise = () => new Promise(() => undefined);

beforeEach(() => {
  printToFileAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.create({ overwrite: true });
    file.write('%PDF');
    return { uri: file.uri };
  });
});

test.each([
  ['US', { width: 612, height: 792 }],
  ['GB', { width: 595, height: 842 }],
])('in region %s the previewed HTML is printed at %j', async (regionCode, size) => {
  await renderApp({
    ...REPORT,
    locale: { languageTag: `en-${regionCode}`, regionCode, currencyCode: null },
  });
  await pressControl('Share PDF');
  expect(printToFileAsync).toHaveBeenCalledWith({
    ...size,
    html: screen.UNSAFE_getByType('WebView').props.source.html,
    margins: { top: 36, right: 40, bottom: 14, left: 40 },
    textZoom: 100,
  });
});

test('the printed file is shared as a dated PDF', async () => {
  await renderApp(REPORT);
  await pressControl('Share PDF');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/Downslope-plan-2027-01-07\.pdf$/);
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(await new File(uri).text()).toBe('%PDF');
});

test('a second export replaces the first file', async () => {
  await renderApp(REPORT);
  await pressControl('Share PDF');
  await pressControl('Share PDF');
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('a tap while the share sheet is open is ignored', async () => {
  await renderApp(REPORT);
  shareAsync.mockImplementationOnce(createPendingPromise);
  await pressControl('Share PDF');
  await pressControl('Share PDF');
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

test('a cancelled share sheet changes nothing and says nothing', async () => {
  await renderApp(REPORT);
  shareAsync.mockResolvedValueOnce(undefined);
  await pressControl('Share PDF');
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  expect(await readStored('runs')).toEqual(REPORT.data.runs);
});

test.each([
  ['printing fails', 0, () => printToFileAsync.mockRejectedValueOnce(new Error('Print failed'))],
  [
    'printing times out',
    30_000,
    () => printToFileAsync.mockImplementationOnce(createPendingPromise),
  ],
  [
    'the file cannot be moved',
    0,
    () => printToFileAsync.mockResolvedValueOnce({ uri: 'file:///missing.pdf' }),
  ],
  ['sharing fails', 0, () => shareAsync.mockRejectedValueOnce(new Error('Share failed'))],
])('when %s, a toast shows and the run is kept', async (_, delayMs, arrangeFailure) => {
  await renderApp(REPORT);
  arrangeFailure();
  await pressControl('Share PDF');
  await advanceTime(delayMs);
  expect(screen.getByText(/^Could not make the PDF/)).toBeOnTheScreen();
  expect(await readStored('runs')).toEqual(REPORT.data.runs);
});
