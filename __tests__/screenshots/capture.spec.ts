import { expect, test } from '../support/browser';
import { openReportPage, SAMPLE_REPORTS } from '../support/reports';
import { openScreenState, SCREEN_STATES } from '../support/screenStates';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  // Tall enough to show what a phone would scroll to.
  narrow: { width: 320, height: 1900 },
};

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(viewportName, () => {
    test.use({ viewport, deviceScaleFactor: 2 });
    for (const state of SCREEN_STATES) {
      test(state.name, async ({ app, page }) => {
        await openScreenState(app, page, state);
        await expect(app.getText('Something went wrong')).toBeHidden();
        await page.screenshot({ path: `artifacts/screens/${state.name}.${viewportName}.png` });
      });
    }
  });
}

for (const report of SAMPLE_REPORTS) {
  test(`PDF ${report.name}`, async ({ app, page }) => {
    const reportPage = await openReportPage(app, page, report);
    await expect(reportPage.getByText('Loan payment plan')).toBeVisible();
    await reportPage.pdf({ path: `artifacts/reports/${report.name}.pdf`, preferCSSPageSize: true });
  });
}
