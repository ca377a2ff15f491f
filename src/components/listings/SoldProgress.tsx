import type { JSX } from 'react';
import type { ListingSummary } from '../../types/api';
import { Column, ProgressBar, Row, Text } from '../common';

const ALMOST_FULL_RATIO = 0.75;

interface SoldProgressProps {
  listing: Pick<ListingSummary, 'soldCount' | 'spotCount'>;
}

export const SoldProgressBar = ({ listing }: SoldProgressProps): JSX.Element => {
  const ratio = listing.soldCount / listing.spotCount;
  return (
    <ProgressBar ratio={ratio} color={ratio >= ALMOST_FULL_RATIO ? 'progressHigh' : 'progress'} />
  );
};

/** The bar with the sold and remaining counts below it. */
export const SoldProgress = ({ listing }: SoldProgressProps): JSX.Element => {
  const { soldCount, spotCount } = listing;
  const isAlmostFull = soldCount / spotCount >= ALMOST_FULL_RATIO;
  return (
    <Column gap={6}>
      <SoldProgressBar listing={listing} />
      <Row gap={2} justify="space-between" isWrapping>
        <Text variant="caption" color="textSecondary">
          {soldCount}/{spotCount} sold
        </Text>
        <Text
          variant={isAlmostFull ? 'captionStrong' : 'caption'}
          color={isAlmostFull ? 'accentText' : 'textSecondary'}
        >
          {spotCount - soldCount} left
        </Text>
      </Row>
    </Column>
  );
};
