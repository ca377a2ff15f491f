import type { JSX } from 'react';
import type { ListingSummary } from '../../types/api';
import { formatInteger } from '../../utils/text';
import { Column, ProgressBar, Row, Text } from '../common';

const ALMOST_FULL_RATIO = 0.75;

interface SoldProgressProps {
  listing: Pick<ListingSummary, 'state' | 'soldCount' | 'spotCount'>;
  isOnHero?: boolean;
}

export const SoldProgressBar = ({ listing, isOnHero }: SoldProgressProps): JSX.Element => {
  const ratio = listing.soldCount / listing.spotCount;
  return isOnHero ? (
    <ProgressBar ratio={ratio} color="accent" trackColor="heroTrack" />
  ) : (
    <ProgressBar ratio={ratio} color={ratio >= ALMOST_FULL_RATIO ? 'progressHigh' : 'progress'} />
  );
};

/** The bar with the sold count below it, and the remaining count while the listing is live. */
export const SoldProgress = ({ listing, isOnHero }: SoldProgressProps): JSX.Element => {
  const { state, soldCount, spotCount } = listing;
  const isEmphasized = !isOnHero && soldCount / spotCount >= ALMOST_FULL_RATIO;
  const color = isOnHero ? 'onHeroSecondary' : 'textSecondary';
  return (
    <Column gap={6}>
      <SoldProgressBar listing={listing} isOnHero={isOnHero} />
      <Row gap={2} justify="space-between" isWrapping>
        <Text variant="caption" color={color}>
          {formatInteger(soldCount)}/{formatInteger(spotCount)} sold
        </Text>
        {state === 'live' && (
          <Text
            variant={isEmphasized ? 'captionStrong' : 'caption'}
            color={isEmphasized ? 'accentText' : color}
          >
            {formatInteger(spotCount - soldCount)} left
          </Text>
        )}
      </Row>
    </Column>
  );
};
