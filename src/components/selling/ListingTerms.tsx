import type { JSX, ReactNode } from 'react';
import { CATEGORY_DETAILS, getShippingRegionLabel } from '../../constants/labels';
import type { Currency, ListingInput } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatCount, formatInteger } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import { Card, Column, DetailRow, Divider, Row, Text } from '../common';

// The seller confirms these two cards before submitting, and the reviewer then sees the same ones.

interface ItemDetailsCardProps {
  listing: ListingInput;
  /** Shown beside the heading. */
  action?: ReactNode;
}

interface SaleTermsCardProps extends ItemDetailsCardProps {
  currency: Currency;
  spotPriceCents: number | undefined;
}

export const ItemDetailsCard = ({ listing, action }: ItemDetailsCardProps): JSX.Element => (
  <TermsCard title="Details" action={action}>
    <DetailRow label="Category" value={CATEGORY_DETAILS[listing.category].label} />
    <DetailRow label="Condition" value={listing.condition} />
    {listing.eventStartsAt ? (
      <DetailRow label="Event" value={formatDateTime(listing.eventStartsAt)} />
    ) : null}
    <Divider />
    <Text selectable color={listing.description ? 'text' : 'textSecondary'}>
      {listing.description || 'No description.'}
    </Text>
  </TermsCard>
);

export const SaleTermsCard = ({
  listing,
  currency,
  spotPriceCents,
  action,
}: SaleTermsCardProps): JSX.Element => (
  <TermsCard title="Pricing" action={action}>
    <DetailRow label="Total price" value={`${formatCents(listing.totalPriceCents)} ${currency}`} />
    <DetailRow label="Spots" value={formatInteger(listing.spotCount)} />
    {spotPriceCents !== undefined && (
      <DetailRow label="Spot price" value={formatCents(spotPriceCents)} />
    )}
    <DetailRow label="Buy It Now" value={formatCents(listing.binPriceCents)} />
    <DetailRow label="Duration" value={formatCount(listing.durationDays, 'day')} />
    <DetailRow label="Delivery" value={getShippingRegionLabel(listing.shippingRegion, currency)} />
  </TermsCard>
);

interface TermsCardProps {
  title: string;
  action: ReactNode;
  children: ReactNode;
}

const TermsCard = ({ title, action, children }: TermsCardProps): JSX.Element => (
  <Card>
    <Row justify="space-between">
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {action}
    </Row>
    <Column gap={8}>{children}</Column>
  </Card>
);
