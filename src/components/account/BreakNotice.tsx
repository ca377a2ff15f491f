import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { JSX } from 'react';
import { useIsSelfExcluded } from '../../hooks/useIsSelfExcluded';
import { formatDateTime } from '../../utils/time';
import { Notice } from '../common';

/** Renders nothing when `endsAt` is null or has passed. */
export const BreakNotice = ({ endsAt }: { endsAt: string | null }): JSX.Element | null => {
  const isSelfExcluded = useIsSelfExcluded(endsAt);
  return endsAt === null || !isSelfExcluded ? null : (
    <Notice
      tone="accent"
      icon={CirclePause}
      title="You're taking a break"
      message={`Buying and adding funds are paused until ${formatDateTime(endsAt)}.`}
    />
  );
};
