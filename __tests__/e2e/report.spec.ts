import { expect, test } from '../support/browser';
import { buildLoan } from '../support/builders';
import { copyPreview, openReportPage, readPdfPages, SAMPLE_REPORTS } from '../support/reports';
import { addDraftRun, addLockedRun, buildData, FAMILY } from '../support/samples';

const getSample = (name) => SAMPLE_REPORTS.find((report) => report.name === name);

function findOverflows() {
  const overflowingPages = [...document.querySelectorAll('.content')].filter(
    (content) => content.scrollHeight > content.clientHeight + 1,
  );
  const overflowingCells = [...document.querySelectorAll('td, th, strong')].filter(
    (cell) => cell.scrollWidth > cell.clientWidth + 1,
  );
  return [...overflowingPages, ...overflowingCells].map((element) =>
    element.textContent.slice(0, 60),
  );
}

for (const report of SAMPLE_REPORTS) {
  test(`${report.name}: every printed page has its true number in its footer`, async ({
    app,
    page,
  }) => {
    const pages = await readPdfPages(await openReportPage(app, page, report));
    pages.forEach((text, index) => {
      expect(text).toContain('Run on Jan 7, 2027');
      expect(text).toContain(`This is not financial advice. Page ${index + 1} of ${pages.length}`);
    });
  });

  test(`${report.name}: nothing overflows its page or cell`, async ({ app, page }) => {
    const reportPage = await openReportPage(app, page, report);
    // 5% under the printable width, since print engines scale differently.
    await reportPage.setViewportSize({ width: report.paper === 'A4' ? 652 : 674, height: 1000 });
    await reportPage.evaluate(() => document.fonts.ready);
    expect(await reportPage.evaluate(findOverflows)).toEqual([]);
  });
}

for (const name of ['thirty-loans', 'many-warnings']) {
  test(`${name}: page 1 stands alone`, async ({ app, page }) => {
    const [firstPage] = await readPdfPages(await openReportPage(app, page, getSample(name)));
    expect(firstPage).toMatch(
      /New monthly payment.*Split by loan.*Total.*Warnings.*Close to your cap/,
    );
  });
}

test('every amount on a locked plan’s screen is in the PDF', async ({ app, page }) => {
  await app.launch({ data: addLockedRun(FAMILY), path: '/optimize/run-1' });
  await app.getButton('Export PDF').waitFor();
  const screenAmounts = (await page.getByRole('main').innerText()).match(/\$[\d,]+\.\d\d/g);
  await app.pressButton('Export PDF');
  const pdfText = (await readPdfPages(await copyPreview(page))).join(' ');
  expect(screenAmounts.length).toBeGreaterThan(25);
  expect(screenAmounts.filter((amount) => !pdfText.includes(amount))).toEqual([]);
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  test('twelve-digit figures leave room for the names', async ({ app, page }) => {
    const loan = buildLoan({ name: 'W'.repeat(40), balance: 2e11, minPayment: 2e10 });
    const data = addDraftRun(
      buildData([loan, loan, loan, loan], { monthlyCap: 2e11, currency: 'CHF' }),
    );
    const reportPage = await openReportPage(app, page, { data, paper: 'A4' });
    await reportPage.setViewportSize({ width: 686, height: 1000 });
    expect(await reportPage.evaluate(findOverflows)).toEqual([]);
  });
});

test('a table that continues repeats its header', async ({ app, page }) => {
  const pages = await readPdfPages(await openReportPage(app, page, getSample('fifty-years')));
  expect(pages.at(-1)).toContain(
    'full monthly schedule (continued) Month Payment Interest Principal Balance',
  );
});

test('a stale plan is marked on page 1', async ({ app, page }) => {
  const [firstPage] = await readPdfPages(
    await openReportPage(app, page, getSample('many-warnings')),
  );
  expect(firstPage).toContain('Stale plan.');
});

test('names print as typed', async ({ app, page }) => {
  const names = [
    '<script>alert(1)</script>',
    'A & B',
    '"Quoted" <img src=x>',
    'Кредит',
    'Στεγαστικό',
  ];
  const data = addDraftRun(
    buildData(
      names.map((name) => buildLoan({ name })),
      { monthlyCap: 1000 },
    ),
  );
  const reportPage = await openReportPage(app, page, { data });
  const [firstPage] = await readPdfPages(reportPage);
  names.forEach((name) => expect(firstPage).toContain(name));
  await expect(reportPage.locator('script, img, link, [src], [href]')).toHaveCount(0);
});

test('neutral labels leave no typed name in the document', async ({ app, page }) => {
  const report = getSample('refinance');
  const reportPage = await openReportPage(app, page, {
    ...report,
    checkboxes: [...report.checkboxes, 'Hide loan names'],
  });
  const html = await reportPage.content();
  expect(html).toContain('Loan 4');
  expect(html).not.toMatch(/Rewards card|Airline card|>Truck|Credit union|Online lender/);
});
