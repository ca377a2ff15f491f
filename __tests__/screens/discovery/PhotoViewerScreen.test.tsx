import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getCurrentRoute, pressControl, renderApp } from '../../support/renderApp';

const PHOTO_URLS = ['/media/front-detail.jpg', '/media/back-detail.jpg', '/media/case-detail.jpg'];

function renderViewer(initialIndex: number) {
  return renderApp(
    'PhotoViewer',
    { photoUrls: PHOTO_URLS, initialIndex },
    { previousRoutes: [{ name: 'Tabs' }] },
  );
}

function performGesture(testId: string, event = {}) {
  const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
  const events = states.map(state => ({ ...event, state }));
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

it.each([
  [1, -400, '3 of 3'],
  [1, 400, '1 of 3'],
  [1, -20, '2 of 3'],
  [2, -400, '3 of 3'],
])(
  'from index %i, a swipe of %i points shows photo %s',
  async (index, translationX, expectedText) => {
    await renderViewer(index);

    await performGesture('photo-pan', { translationX });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('zooms in on a pinch', async () => {
  await renderViewer(0);

  await performGesture('photo-pinch', { scale: 2 });

  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
});

it('zooms in and out on double taps', async () => {
  await renderViewer(0);

  await performGesture('photo-double-tap');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();

  await performGesture('photo-double-tap');
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it('stays on a zoomed photo during a drag', async () => {
  await renderViewer(0);
  await pressControl('Zoom in');

  await performGesture('photo-pan', { translationX: -400 });

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

it('shows the next photo without zoom', async () => {
  await renderViewer(0);
  await pressControl('Zoom in');

  await pressControl('Next photo');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it('returns to the previous screen on "Close"', async () => {
  await renderViewer(0);

  await pressControl('Close');

  expect(getCurrentRoute().name).toBe('Home');
});
