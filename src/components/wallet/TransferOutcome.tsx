import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type JSX, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { Card, Column, IconCircle, ScrollContent, SPARKLE_PATH, Text } from '../common';

export interface OutcomeSummary {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

/** The result of moving money in or out. `children` are the rows of its receipt. */
export const TransferOutcome = ({
  icon,
  tone,
  title,
  message,
  children,
}: OutcomeSummary & { children: ReactNode }): JSX.Element => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <Column align="center" justify="center">
        {tone === 'success' && <Sparkles />}
        <IconCircle icon={icon} tone={tone} size={88} />
      </Column>
      <Column gap={8}>
        <Text role="heading" variant="title1" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Card>{children}</Card>
    </ScrollContent>
  );
};

const Sparkles = (): JSX.Element => {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.sparkles}>
      <Svg width={180} height={100}>
        <Path d={SPARKLE_PATH} transform="translate(152 18) scale(12)" fill={colors.accent} />
        <Path d={SPARKLE_PATH} transform="translate(24 72) scale(9)" fill={colors.accent} />
        <Path d={SPARKLE_PATH} transform="translate(34 16) scale(5)" fill={colors.success} />
        <Path d={SPARKLE_PATH} transform="translate(158 76) scale(5)" fill={colors.progress} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 20 },
  sparkles: { position: 'absolute' },
});
