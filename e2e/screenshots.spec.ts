import path from 'node:path';
import { test } from '@playwright/test';
import { listScreenStates, showScreenState, waitForStablePage } from './support/screenStates';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output/screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const state of listScreenStates()) {
  test(state.title, async ({ page }) => {
    await showScreenState(page, state);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        // The page learns of a new size or theme only when it renders a frame.
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await waitForStablePage(page);
        await page.screenshot({
          path: path.join(
            OUTPUT_DIRECTORY,
            `${viewport.width}-${colorScheme}`,
            `${state.title}.png`,
          ),
        });
      }
    }
  });
}
