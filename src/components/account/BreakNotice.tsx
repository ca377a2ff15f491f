import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { JSX } from 'react';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDateTime } from '../../utils/time';
import { Notice } from '../common';

/** Renders nothing once `endsAt` has passed. */
export const BreakNotice = ({ endsAt }: { endsAt: string }): JSX.Element | null => {
  const hasEnded = useServerTime(nowMs => nowMs >= Date.parse(endsAt));
  return hasEnded ? null : (
    <Notice
      tone="accent"
      icon={CirclePause}
      title="You're taking a break"
      message={`Buying and adding funds are paused until ${formatDateTime(endsAt)}.`}
    />
  );
};
