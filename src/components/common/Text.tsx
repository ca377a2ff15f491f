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
  style,
  ...props
}: TextProps): JSX.Element => {
  const colors = useColors();
  const font = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={font.fontSize >= TITLE_FONT_SIZE ? MAX_TITLE_SCALE : MAX_BODY_SCALE}
      style={[
        styles.text,
        font,
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // Lets long text wrap inside a row instead of pushing its siblings off the screen.
  text: { flexShrink: 1, minWidth: 0, includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
