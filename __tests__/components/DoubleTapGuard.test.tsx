import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { DoubleTapGuard } from '../../src/components/selling/DoubleTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['ignores', 499, 0],
  ['accepts', 500, 1],
])('%s a tap %i ms after mounting', (_verb, elapsedMs, expectedPressCount) => {
  const onPress = jest.fn();
  render(
    <DoubleTapGuard>
      <Pressable role="button" onPress={onPress} />
    </DoubleTapGuard>,
  );
  act(() => jest.advanceTimersByTime(elapsedMs));

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
