import { useNavigation } from '@react-navigation/native';
import { useId, type JSX } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { GUTTER, radii, shadows } from '../../config/theme';
import { createStylesHook, useColors } from '../../hooks/useColors';
import type { ListingSummary } from '../../types/api';
import { formatCents } from '../../utils/money';
import { Badge, Column, HeroCard, Photo, Row, Text, Touchable } from '../common';
import { SoldProgress } from '../listings/SoldProgress';
import { TimeLeftBadge } from '../listings/TimeLeftBadge';

const MIN_LONG_PRICE_CENTS = 10_000;

interface FeaturedCardProps {
  listing: ListingSummary;
  width: number;
}

export const FeaturedCard = ({ listing, width }: FeaturedCardProps): JSX.Element => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      style={{ width }}
    >
      <HeroCard gap={16} style={styles.card}>
        <Glow />
        <Column gap={8} justify="space-between" isFlexible>
          <Row gap={6} isWrapping>
            <Badge label="Featured" tone="gold" />
            {listing.endsAt !== null && <TimeLeftBadge endsAt={listing.endsAt} tone="onHero" />}
          </Row>
          <Text variant="title3" color="onHero" numberOfLines={2}>
            {listing.title}
          </Text>
          <PriceAndProgress listing={listing} />
        </Column>
        <View style={styles.frame}>
          <Photo url={listing.thumbnailUrl} style={styles.photo} />
        </View>
      </HeroCard>
    </Touchable>
  );
};

const PriceAndProgress = ({ listing }: { listing: ListingSummary }): JSX.Element => {
  const { spotPriceCents } = listing;
  return (
    <Column gap={6}>
      <Row gap={6} align="baseline" isWrapping>
        <Text
          variant={spotPriceCents < MIN_LONG_PRICE_CENTS ? 'title1' : 'title2'}
          color="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatCents(spotPriceCents)}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          a spot
        </Text>
      </Row>
      <SoldProgress listing={listing} isOnHero />
    </Column>
  );
};

const Glow = (): JSX.Element => {
  const styles = useStyles();
  const { heroGlow } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width={260} height={260}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={heroGlow} stopOpacity={0.6} />
            <Stop offset="1" stopColor={heroGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={130} cy={130} r={130} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  card: { flexGrow: 1, flexDirection: 'row', minHeight: 196, padding: GUTTER, paddingRight: 20 },
  glow: { position: 'absolute', top: -32, right: -60 },
  frame: {
    alignSelf: 'center',
    width: '32%',
    aspectRatio: 0.7,
    padding: 3,
    borderRadius: radii.button,
    backgroundColor: colors.onHero,
    boxShadow: shadows.artwork,
    transform: [{ rotate: '6deg' }],
  },
  photo: { flex: 1, borderRadius: radii.field, backgroundColor: colors.onHero },
}));
