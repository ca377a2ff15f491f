import type { JSX } from 'react';
import { COUNTRY_LABELS } from '../../constants/labels';
import type { Member } from '../../types/api';
import { formatHandle, formatInteger } from '../../utils/text';
import { formatDate } from '../../utils/time';
import {
  Avatar,
  Badge,
  Card,
  Column,
  Divider,
  RatingSummary,
  Row,
  StatisticRow,
  Text,
} from '../common';

export const MemberCard = ({ member }: { member: Member }): JSX.Element => (
  <Card>
    <Row gap={12}>
      <Avatar handle={member.handle} />
      <Column gap={4} isFlexible>
        <Text role="heading" variant="headline">
          {formatHandle(member.handle)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {COUNTRY_LABELS[member.country]} · Joined {formatDate(member.createdAt)}
        </Text>
        <Row isWrapping>
          <RatingSummary user={member} />
          {member.isReviewer && <Badge label="Reviewer" tone="primary" />}
        </Row>
      </Column>
    </Row>
    <Divider />
    <StatisticRow
      statistics={[
        { label: 'Completed sales', value: formatInteger(member.completedSaleCount) },
        { label: 'Never shipped', value: formatInteger(member.unshippedOrderCount) },
      ]}
    />
  </Card>
);
