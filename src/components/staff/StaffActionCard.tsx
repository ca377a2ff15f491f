import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import PackageX from 'lucide-react-native/icons/package-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { JSX } from 'react';
import type { Tone } from '../../config/theme';
import type { StaffAction, StaffActionType } from '../../types/api';
import { formatHandle } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import { Card, Column, Divider, IconCircle, Row, Text } from '../common';

const ACTION_DETAILS: Record<StaffActionType, { title: string; icon: LucideIcon; tone: Tone }> = {
  listing_approved: { title: 'Approved a listing', icon: BadgeCheck, tone: 'success' },
  listing_rejected: { title: 'Rejected a listing', icon: CircleX, tone: 'danger' },
  listing_featured: { title: 'Featured a listing', icon: Star, tone: 'accent' },
  listing_unfeatured: { title: 'Unfeatured a listing', icon: StarOff, tone: 'neutral' },
  listing_cancelled: { title: 'Cancelled a listing', icon: Ban, tone: 'danger' },
  draw_retried: { title: 'Retried a draw', icon: RefreshCw, tone: 'primary' },
  dispute_dismissed: { title: 'Dismissed a dispute', icon: Scale, tone: 'primary' },
  order_cancelled: { title: 'Cancelled an order', icon: PackageX, tone: 'danger' },
  payout_released: { title: 'Released a payout', icon: Banknote, tone: 'success' },
  payout_rejected: { title: 'Rejected a payout', icon: Banknote, tone: 'danger' },
  member_viewed: { title: 'Viewed a member', icon: Eye, tone: 'neutral' },
  member_suspended: { title: 'Suspended a member', icon: UserRoundX, tone: 'danger' },
  member_reinstated: { title: 'Reinstated a member', icon: UserRoundCheck, tone: 'success' },
};

export const StaffActionCard = ({ action }: { action: StaffAction }): JSX.Element => {
  const { title, icon, tone } = ACTION_DETAILS[action.type];
  const subject = action.member ? formatHandle(action.member.handle) : action.listingTitle;
  return (
    <Card accessible>
      <Row gap={12}>
        <IconCircle icon={icon} tone={tone} />
        <Column gap={2} isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subject ?? 'Since deleted'}
          </Text>
        </Column>
      </Row>
      {action.reason !== null && <Text>{action.reason}</Text>}
      <Divider />
      <Row justify="space-between" isWrapping>
        <Text variant="captionStrong">By {formatHandle(action.actor.handle)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDateTime(action.createdAt)}
        </Text>
      </Row>
    </Card>
  );
};
