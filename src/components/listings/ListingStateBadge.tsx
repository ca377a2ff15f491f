import type { JSX } from 'react';
import type { ListingState } from '../../types/api';
import { Badge, type BadgeProps } from '../common';

const STATE_BADGES: Record<ListingState, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  pending: { label: 'Pending review', tone: 'accent' },
  rejected: { label: 'Rejected', tone: 'danger' },
  live: { label: 'Live', tone: 'success' },
  filled: { label: 'Selection pending', tone: 'accent' },
  drawn: { label: 'Drawn', tone: 'primary' },
  ended_unfilled: { label: "Didn't fill", tone: 'neutral' },
  sold_bin: { label: 'Bought outright', tone: 'primary' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export const ListingStateBadge = ({ state }: { state: ListingState }): JSX.Element => (
  <Badge {...STATE_BADGES[state]} />
);
