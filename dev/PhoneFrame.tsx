import type { JSX, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MAX_PHONE_WIDTH = 500;
const MIN_NOTCHED_PHONE_WIDTH = 375;
const NOTCHED_PHONE_INSETS = { top: 50, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** On a desktop the page loads itself in a frame, so that the app measures a phone-sized window. */
export const PhoneFrame = ({ children }: { children: ReactNode }): JSX.Element => {
  const { width } = useWindowDimensions();
  if (width > MAX_PHONE_WIDTH) {
    return (
      <div className="desktop">
        <iframe className="phone" title="Spotlot" src={location.href} />
      </div>
    );
  }
  const insets = width >= MIN_NOTCHED_PHONE_WIDTH ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
};
