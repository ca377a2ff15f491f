import type { JSX } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, type ColorName, type TextVariant } from '../../config/theme';
import { useColors } from '../../hooks/useColors';

const TITLE_FONT_SIZE = 22;
const MAX_TITLE_SCALE = 1.3;
export const MAX_BODY_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for timers and columns of amounts. */
  isTabular?: boolean;
}

export const Text = ({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  'aria-live': liveRegion,
  style,
  ...props
}: TextProps): JSX.Element => {
  const colors = useColors();
  const font = typography[variant];
  return (
    <NativeText
      // Unlike View, the native Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={font.fontSize >= TITLE_FONT_SIZE ? MAX_TITLE_SCALE : MAX_BODY_SCALE}
      style={[
        styles.text,
        font,
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        props.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // Lets long text wrap inside a row instead of pushing its siblings off the screen.
  text: { flexShrink: 1, minWidth: 0, includeFontPadding: false },
  // iOS shrinks the font but not a fixed lineHeight, so a rounding error yields the minimum size.
  fitted: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
