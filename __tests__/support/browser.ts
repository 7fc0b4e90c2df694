import { test as base, expect } from '@playwright/test';

import { TODAY } from './builders';
import { toStorageEntries } from './samples';

// Playwright injects its clock into every frame, and the report's sandbox rightly refuses it.
const INJECTED_SCRIPT_ERROR = "Blocked script execution in 'about:srcdoc'";

function createApp(page) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getField = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  const getText = (text) => page.getByText(text).filter({ visible: true }).first();

  const app = {
    getButton,
    getField,
    getText,
    /** Moves the clock to noon on `day` in Los Angeles. */
    setToday: (day) => page.clock.setSystemTime(new Date(`${day}T20:00:00Z`)),
    pressButton: (name) => getButton(name).last().click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    selectOption: (label, optionLabel) =>
      getField(label).last().selectOption({ label: optionLabel }),
    expectText: (text) => expect(getText(text)).toBeVisible(),
    readStored: (name) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data, `downslope/${name}`),

    async launch({ data = {}, path = '/', today = TODAY } = {}) {
      if (today) await app.setToday(today);
      await page.goto('/metadata.json');
      await page.evaluate(
        (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
        toStorageEntries(data),
      );
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
    },

    async fillFields(valuesByLabel) {
      for (const [label, value] of Object.entries(valuesByLabel)) await getField(label).fill(value);
    },

    async addLoan(valuesByLabel) {
      await app.pressButton('Add loan');
      await app.fillFields(valuesByLabel);
      await app.pressButton('Save loan');
      await expect(getButton('Save loan')).toBeHidden();
    },
  };
  return app;
}

/** Every browser test fails on a console error or on a request to another host. */
export const test = base.extend({
  app: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.stack));
    await page.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(createApp(page));
    expect(problems.filter((problem) => !problem.startsWith(INJECTED_SCRIPT_ERROR))).toEqual([]);
  },
});

export { expect };
