import { useEffect, useState, type JSX, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { GUTTER, radii } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 800;
const LIST_ROW_COUNT = 6;

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export const SkeletonBlock = ({
  height,
  width,
  radius = radii.stepper,
}: SkeletonBlockProps): JSX.Element => {
  const colors = useColors();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.border }} />;
};

/** Fills the content area with pulsing `SkeletonBlock`s while the first response is awaited. */
export const Skeleton = ({ children }: { children: ReactNode }): JSX.Element => {
  const [opacity] = useState(() => new Animated.Value(1));
  const isReducedMotion = useIsReducedMotion();

  useEffect(() => {
    if (isReducedMotion !== false) {
      return;
    }
    const steps = [0.5, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
};

export const ListSkeleton = (): JSX.Element => (
  <Skeleton>
    {Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
      <Card key={index}>
        <Row gap={12}>
          <SkeletonBlock width={56} height={56} radius={radii.field} />
          <Column gap={8} isFlexible>
            <SkeletonBlock width="80%" height={14} />
            <SkeletonBlock width="45%" height={12} />
          </Column>
        </Row>
      </Card>
    ))}
  </Skeleton>
);

export const CardsSkeleton = ({
  heights = [160, 96, 200],
}: {
  heights?: number[];
}): JSX.Element => (
  <Skeleton>
    {heights.map((height, index) => (
      <SkeletonBlock key={index} height={height} radius={radii.card} />
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: 12, padding: GUTTER, overflow: 'hidden' },
});
