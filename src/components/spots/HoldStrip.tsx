import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, tones } from '../../config/theme';
import { useColors } from '../../hooks/useColors';
import { useServerTime } from '../../hooks/useServerTime';
import { formatCount } from '../../utils/text';
import { SECOND_MS } from '../../utils/time';
import { Icon, Row, Text } from '../common';
import { MAX_TILE_SCALE } from './SpotTile';

const SECONDS_PER_MINUTE = 60;

interface HoldStripProps {
  message: string;
  tone?: 'accent' | 'primary' | 'danger';
  /** Shows a countdown to this time. */
  heldUntil?: string;
  action?: JSX.Element;
}

export const HoldStrip = ({
  message,
  tone = 'accent',
  heldUntil,
  action,
}: HoldStripProps): JSX.Element => {
  const colors = useColors();
  const { fill, content } = tones[tone];
  return (
    <Row gap={6} style={[styles.strip, { backgroundColor: colors[fill] }]}>
      <Icon icon={tone === 'danger' ? TimerOff : Timer} size={16} color={content} />
      <Text
        aria-live="polite"
        variant="label"
        color={content}
        maxFontSizeMultiplier={MAX_TILE_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <View style={[styles.action, { borderColor: colors.borderStrong }]}>{action}</View>
      )}
      {heldUntil !== undefined && <HoldCountdown heldUntil={heldUntil} />}
    </Row>
  );
};

/** A component of its own, so that a tick renders nothing else. */
const HoldCountdown = ({ heldUntil }: { heldUntil: string }): JSX.Element => {
  const remainingSeconds = useServerTime(nowMs =>
    Math.max(0, Math.floor((Date.parse(heldUntil) - nowMs) / SECOND_MS)),
  );
  const minutes = Math.floor(remainingSeconds / SECONDS_PER_MINUTE);
  const seconds = remainingSeconds % SECONDS_PER_MINUTE;
  return (
    <Text
      role="timer"
      aria-label={`${formatCount(minutes, 'minute')} ${formatCount(seconds, 'second')} left`}
      variant="headline"
      color={minutes === 0 ? 'danger' : 'accentText'}
      maxFontSizeMultiplier={MAX_TILE_SCALE}
      isTabular
    >
      {`${minutes}:${String(seconds).padStart(2, '0')}`}
    </Text>
  );
};

const styles = StyleSheet.create({
  strip: { minHeight: 36, paddingHorizontal: GUTTER, paddingVertical: 4 },
  message: { flex: 1 },
  action: { paddingRight: 5, borderRightWidth: StyleSheet.hairlineWidth },
});
