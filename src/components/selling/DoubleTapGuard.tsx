import { useEffect, useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Column, type LayoutProps } from '../common';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Ignores touches just after it mounts. It wraps a button that replaces another in the same
 * position, which would otherwise receive the second tap of a double tap.
 */
export const DoubleTapGuard = (props: Omit<LayoutProps, 'style'>): JSX.Element => {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Column aria-disabled={isBlocking} style={isBlocking && styles.blocking} {...props} />;
};

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});
