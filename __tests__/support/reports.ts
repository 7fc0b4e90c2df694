import { extractText } from 'unpdf';

import { buildLoan, buildRule, LOAN_A } from './builders';
import {
  addDraftRun,
  buildData,
  changeSettings,
  FAMILY,
  GRADUATE,
  LONG_NAMES,
  SQUEEZED,
} from './samples';

const FIFTY_YEAR_LOAN = buildLoan({
  name: 'Mortgage',
  type: 'mortgage',
  balance: 100_000,
  aprPct: 6,
  termMonths: 480,
  minPayment: 526.41,
});
const UNDERPAID_LOANS = GRADUATE.loans.map((loan) => ({
  ...loan,
  termMonths: 24,
  minPayment: 5,
  currentPayment: 5,
}));
const WARNED = addDraftRun(buildData(UNDERPAID_LOANS, { monthlyCap: 420 }));
const RULED_FAMILY = changeSettings(FAMILY, {
  loanRules: [buildRule('loan-5', { clearBy: 'promo_end' })],
  extras: [{ month: '2027-04', amount: 2400 }],
});

export const SAMPLE_REPORTS = [
  {
    name: 'one-loan',
    paper: 'Letter',
    data: addDraftRun(buildData([LOAN_A], { monthlyCap: 400, bufferAmount: 50 })),
  },
  {
    name: 'household',
    paper: 'Letter',
    data: addDraftRun(RULED_FAMILY),
    fields: { 'Prepared by': 'The borrower', 'Prepared for': 'Lending desk' },
  },
  {
    name: 'refinance',
    paper: 'A4',
    data: addDraftRun(SQUEEZED, SQUEEZED.scenarios[0]),
    checkboxes: ['Online lender'],
  },
  { name: 'thirty-loans', paper: 'A4', data: addDraftRun(LONG_NAMES) },
  {
    name: 'fifty-years',
    paper: 'Letter',
    data: addDraftRun(buildData([FIFTY_YEAR_LOAN], { monthlyCap: 526.41 })),
    checkboxes: ['Add the full monthly schedule'],
  },
  {
    name: 'many-warnings',
    paper: 'Letter',
    data: { ...WARNED, runs: [{ ...WARNED.runs[0], status: 'stale' }] },
  },
];

/** Sets the report's options on screen, then loads the preview's HTML into a page of its own. */
export async function openReportPage(
  app,
  page,
  { data, paper = 'Letter', fields = {}, checkboxes = [] },
) {
  await app.launch({ data, path: '/report/run-1' });
  await app.pressButton('Options');
  await page.getByRole('radio', { name: paper }).click();
  await app.fillFields(fields);
  for (const name of checkboxes) await page.getByRole('checkbox', { name }).click();
  await app.pressButton('Done');
  await app.getButton('Done').waitFor({ state: 'hidden' });
  return copyPreview(page);
}

export async function copyPreview(page) {
  const html = await page.locator('iframe').getAttribute('srcdoc');
  const reportPage = await page.context().newPage();
  await reportPage.emulateMedia({ media: 'print' });
  await reportPage.setContent(html);
  return reportPage;
}

/** Prints through Chromium and returns the text of each page. */
export async function readPdfPages(reportPage) {
  const { text } = await extractText(
    new Uint8Array(await reportPage.pdf({ preferCSSPageSize: true })),
  );
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
