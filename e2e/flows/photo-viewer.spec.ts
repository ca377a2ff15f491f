import { expect, test } from '@playwright/test';
import { getControl, getText } from '../support/app';
import { createRange } from '../support/marketplace';
import { showScreenState } from '../support/screenStates';

const STEP_COUNT = 10;
const PHOTO_URLS = ['/media/rookie-card-detail.jpg', '/media/home-jersey-detail.jpg'];

/** Moves one finger per entry of `strokes` horizontally, all at the same time. */
async function moveFingers(page, strokes: { startX: number; endX: number }[]) {
  const session = await page.context().newCDPSession(page);
  for (const step of createRange(0, STEP_COUNT)) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(({ startX, endX }, id) => ({
        id,
        x: startX + ((endX - startX) * step) / STEP_COUNT,
        y: 400,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(({ page }) =>
  showScreenState(page, {
    route: 'PhotoViewer',
    params: { photoUrls: PHOTO_URLS, initialIndex: 0 },
  }),
);

test('a swipe shows the next photo', async ({ page }) => {
  await moveFingers(page, [{ startX: 330, endX: 60 }]);

  await expect(getText(page, '2 of 2')).toBeVisible();
});

test('a pinch that also moves sideways zooms without changing the photo', async ({ page }) => {
  await moveFingers(page, [
    { startX: 300, endX: 20 },
    { startX: 360, endX: 260 },
  ]);

  await expect(getControl(page, 'Zoom out')).toBeVisible();
  await expect(getText(page, '1 of 2')).toBeVisible();
});
