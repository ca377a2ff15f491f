import type { JSX, ReactNode } from 'react';
import type { ListingSummary } from '../../types/api';
import { Column, Row, Text } from '../common';
import { ListingThumbnail } from './ListingThumbnail';

interface ListingRowProps {
  listing: Pick<ListingSummary, 'title' | 'thumbnailUrl'>;
  subtitle?: string;
  trailing?: ReactNode;
  /** Shown below the title and subtitle. */
  children?: ReactNode;
}

/** Identifies a listing at the top of a card. */
export const ListingRow = ({
  listing,
  subtitle,
  trailing,
  children,
}: ListingRowProps): JSX.Element => (
  <Row gap={12}>
    <ListingThumbnail url={listing.thumbnailUrl} />
    <Column gap={4} isFlexible>
      <Text variant="bodyStrong" numberOfLines={2}>
        {listing.title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
      {children}
    </Column>
    {trailing}
  </Row>
);
