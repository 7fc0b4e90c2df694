import { chromium } from '@playwright/test';

import { colors } from '@/shared/ui/theme/colors';
import { MARK_SHAPES } from '@/shared/ui/theme/mark';

import { getLaunchOptions } from './chromium';

const ICON_SIZE = 1024;
const ICONS = [
  { path: 'assets/icon.png', viewBox: '0 0 100 100', background: colors.navy },
  // Android masks an adaptive icon to its central 61%.
  { path: 'assets/adaptive-icon.png', viewBox: '-28 -28 156 156', background: 'none' },
  { path: 'assets/splash-icon.png', viewBox: '0 0 100 100', background: 'none' },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { path, viewBox, background } of ICONS) {
    await page.setContent(
      `<body style="margin:0;background:${background}"><svg viewBox="${viewBox}" display="block">${MARK_SHAPES}</svg>`,
    );
    await page.screenshot({ path, omitBackground: background === 'none' });
  }
  await browser.close();
}

void generateIcons();
