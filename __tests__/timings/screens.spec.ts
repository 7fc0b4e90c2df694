import { toDay } from '@/shared/domain/calendar/calendar';

import { createLimitsData } from '../../dev/samples/extremes';
import { createFamilyData } from '../../dev/samples/households';
import { createSampleRun, followRun } from '../../dev/samples/sampleData';
import { getMedians } from '../../scripts/medians';
import { expect, test } from '../support/browser';
import { addCredits } from '../support/samples';

// Playwright's clock replaces the timers, so these runs use the real date.
const NOW = { today: toDay(new Date()), timestamp: new Date().toISOString() };
const YEAR_AGO = { ...NOW, today: toDay(new Date(Date.now() - 365 * 86_400_000)) };
const CPU_SLOWDOWN = 4;
const LAUNCH_COUNT = 3;

function createTrackedFamily() {
  const data = createFamilyData(YEAR_AGO);
  return followRun(data, createSampleRun(data, YEAR_AGO), NOW.today);
}

/** Runs in the page: returns the time from a click to the frame after `text` appears. */
function measureClick(element, text) {
  const startMs = performance.now();
  element.click();
  return new Promise((resolve) => {
    const checkFrame = () => {
      if (
        document.body.textContent.includes(text) ||
        document.querySelector(`iframe[title="${text}"]`)
      ) {
        setTimeout(() => resolve(Math.round(performance.now() - startMs)));
      } else {
        requestAnimationFrame(checkFrame);
      }
    };
    requestAnimationFrame(checkFrame);
  });
}

/** Returns the slowest time from a key press to the next paint. Chromium reports 16 ms or more. */
async function measureTyping(page, field, text) {
  await field.selectText();
  await page.evaluate(() => {
    window.keyDurations = [16];
    new PerformanceObserver((list) =>
      window.keyDurations.push(...list.getEntriesByName('keydown').map((entry) => entry.duration)),
    ).observe({
      type: 'event',
      durationThreshold: 16,
    });
  });
  await field.pressSequentially(text, { delay: 250 });
  return page.evaluate(() => Math.max(...window.keyDurations));
}

async function measureScreens(app, page, context, data) {
  await app.launch({ data, today: null });
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });

  const results = {};
  const getTab = (tabName) => page.getByRole('tab', { name: tabName });
  const recordClick = async (label, control, text) => {
    const element = await control.first().elementHandle();
    await page.waitForTimeout(700);
    results[`${label}, ms`] = await element.evaluate(measureClick, text);
  };

  await recordClick('Loan Editor', app.getButton(/Mortgage/), 'Edit loan');
  results['Typing a balance, ms'] = await measureTyping(page, app.getField('Balance'), '123456');
  await app.pressButton('Close');
  await app.pressButton('Discard');
  await recordClick('Credits', app.getButton('1 credit'), 'Your balance');
  await app.pressButton('Back');
  await recordClick('Settings', app.getButton('Settings'), 'Your data');
  await app.pressButton('Back');
  await recordClick('Refinance', getTab('Refinance'), 'Refinance Lab');
  await recordClick('Offer editor', app.getButton('Test an offer'), 'Loans to replace');
  await app.pressButton('Close');
  await recordClick('Progress', getTab('Progress'), 'Still to pay');
  await recordClick('Log payment', app.getButton('Log payment'), 'Balance today');
  await app.pressButton('Close');
  await recordClick('History', app.getButton(/^History/), 'Interest · ');
  await recordClick('Optimize', getTab('Optimize'), 'What goes in');
  await recordClick('Budget', app.getButton('Edit budget & rules'), 'Try anything here');
  results['Typing a cap, ms'] = await measureTyping(
    page,
    app.getField('Monthly cap'),
    `${data.settings.monthlyCap}.55`,
  );
  await app.pressButton('Save budget');
  await recordClick('Run to result', app.getButton('Run full optimization'), 'New monthly payment');
  await recordClick('Steps', getTab('Steps'), 'What to pay, and when');
  await recordClick('Compare', getTab('Compare'), 'Balance over time');
  await app.openTab('Summary');
  await recordClick('Report', app.getButton('Export PDF'), 'Report pages');

  const { usedSize } = await session.send('Runtime.getHeapUsage');
  results['Heap, MB'] = Math.round(usedSize / 1e6);
  await session.detach();
  return results;
}

for (const [name, createData] of [
  ['a usual household', createTrackedFamily],
  ['100 loans and 10,000 entries', () => createLimitsData(NOW)],
]) {
  test(name, async ({ app, page, context }) => {
    test.setTimeout(LAUNCH_COUNT * 120_000);
    const data = addCredits(createData(), 1);
    const samples = [];
    while (samples.length < LAUNCH_COUNT) {
      samples.push(await measureScreens(app, page, context, data));
    }
    console.log(name, getMedians(samples));
    await expect(app.getButton('Share PDF')).toBeEnabled();
  });
}
