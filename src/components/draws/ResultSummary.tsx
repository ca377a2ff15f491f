import { useEffect, type JSX } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { Listing } from '../../types/api';
import { formatCents } from '../../utils/money';
import { formatHandle, formatInteger } from '../../utils/text';
import { Column, StatisticRow, Text } from '../common';

export const ResultSummary = ({ listing }: { listing: Listing }): JSX.Element => {
  const styles = useStyles();
  const { headline, message } = describeResult(listing);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(headline);
  }, [headline]);

  return (
    <Column gap={16}>
      <Column gap={8}>
        <Text
          role="heading"
          variant={listing.isWinner ? 'display' : 'title1'}
          color="onHero"
          align="center"
        >
          {headline}
        </Text>
        <Text variant="title3" color="accent" align="center">
          {listing.title}
        </Text>
        <Text color="onHeroSecondary" align="center">
          {message}
        </Text>
      </Column>
      <View style={styles.statistics}>
        <StatisticRow statistics={listStatistics(listing)} align="center" isOnHero />
      </View>
    </Column>
  );
};

function describeResult(listing: Listing): { headline: string; message: string } {
  if (listing.state === 'filled') {
    const isNotified = listing.ownedSpotCount > 0 || listing.isSeller;
    const progress = 'Every spot is sold, and an independent random service is picking one.';
    return {
      headline: 'Selection pending',
      message: isNotified ? `${progress} You can leave: we'll notify you.` : progress,
    };
  }
  const selection = `An independent random service picked ${listing.isWinner ? 'your spot' : `spot ${listing.winnerSpot}`}.`;
  const message = `${selection} ${describeNextStep(listing)}`;
  if (listing.isWinner) {
    return { headline: 'You won!', message };
  }
  return { headline: listing.ownedSpotCount > 0 ? 'Not this time' : 'We have a winner', message };
}

function describeNextStep({ isRefunded, isWinner, winnerHandle }: Listing): string {
  if (isRefunded) {
    return 'The order was later cancelled, and you were refunded.';
  }
  return isWinner
    ? 'Follow the delivery in your order.'
    : `${formatHandle(winnerHandle)} won the item.`;
}

function listStatistics(listing: Listing): { label: string; value: string }[] {
  const { winnerSpot, spotCount, ownedSpotCount } = listing;
  const selection =
    winnerSpot === null
      ? { label: 'Spots sold', value: formatInteger(spotCount) }
      : { label: 'Winning spot', value: `${winnerSpot} of ${spotCount}` };
  return ownedSpotCount > 0
    ? [
        selection,
        { label: 'Your spots', value: formatInteger(ownedSpotCount) },
        { label: 'You paid', value: formatCents(listing.paidCents) },
      ]
    : [selection, { label: 'Spot price', value: formatCents(listing.spotPriceCents) }];
}

const useStyles = createStylesHook(colors => ({
  statistics: { padding: 12, borderRadius: radii.button, backgroundColor: colors.heroFill },
}));
