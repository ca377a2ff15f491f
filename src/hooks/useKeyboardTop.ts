import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardMetrics } from 'react-native';

/** The y coordinate of the keyboard's top edge in the window, or null while it is hidden. */
export function useKeyboardTop(): number | null {
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? getKeyboardTop(Keyboard.metrics()) : null,
  );

  useEffect(() => {
    // Only iOS emits the "will" events, and a component that mounts mid-animation misses them.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => {
        Keyboard.scheduleLayoutAnimation(event);
        setKeyboardTop(getKeyboardTop(event.endCoordinates));
      }),
      Keyboard.addListener('keyboardDidShow', event =>
        setKeyboardTop(getKeyboardTop(event.endCoordinates)),
      ),
      Keyboard.addListener('keyboardWillHide', () => setKeyboardTop(null)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(null)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return keyboardTop;
}

/** With Prefer Cross-Fade Transitions, iOS reports a hidden keyboard at `screenY` 0. */
function getKeyboardTop(metrics: KeyboardMetrics | undefined): number | null {
  return metrics && metrics.screenY > 0 ? metrics.screenY : null;
}
