import type { JSX } from 'react';
import { CATEGORY_DETAILS } from '../../../constants/labels';
import { Badge, Column, Row, Text } from '../../common';
import { ListingStateBadge } from '../ListingStateBadge';
import type { ListingSectionProps } from './types';

export const ListingHeading = ({ listing, phase }: ListingSectionProps): JSX.Element => (
  <Column gap={8}>
    <Row gap={6} isWrapping>
      {phase === 'expired' ? <Badge label="Ended" /> : <ListingStateBadge state={phase} />}
      <Badge tone="primary" label={CATEGORY_DETAILS[listing.category].label} />
      <Badge label={`Condition: ${listing.condition}`} />
    </Row>
    <Text role="heading" variant="title2">
      {listing.title}
    </Text>
  </Column>
);
