import { useNavigation } from '@react-navigation/native';
import { memo, type JSX } from 'react';
import { View } from 'react-native';
import { radii, shadows } from '../../config/theme';
import { CATEGORY_DETAILS } from '../../constants/labels';
import { createStylesHook } from '../../hooks/useColors';
import type { ListingSummary } from '../../types/api';
import { formatCents } from '../../utils/money';
import { Column, Photo, Row, Text, Touchable } from '../common';
import { ListingStateBadge } from './ListingStateBadge';
import { SoldProgress } from './SoldProgress';
import { TimeLeftBadge } from './TimeLeftBadge';

interface ListingCardProps {
  listing: ListingSummary;
  width: number;
  photoHeight: number;
}

/** A tap opens Listing Detail. */
export const ListingCard = memo(
  ({ listing, width, photoHeight }: ListingCardProps): JSX.Element => {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
      <Touchable
        onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
        style={[styles.card, { width }]}
      >
        <Photo url={listing.thumbnailUrl} style={[styles.photo, { height: photoHeight }]} />
        <Column gap={0} style={styles.body}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {listing.title}
          </Text>
          <View style={styles.spacer}>
            <Text variant="caption" color="textSecondary" style={styles.category}>
              {CATEGORY_DETAILS[listing.category].label}
            </Text>
          </View>
          <Column gap={6} style={styles.price}>
            <Row gap={4} align="baseline" isWrapping>
              <Text variant="headline" color="primary">
                {formatCents(listing.spotPriceCents)}
              </Text>
              <Text variant="caption" color="textSecondary">
                a spot
              </Text>
            </Row>
            <SoldProgress listing={listing} />
          </Column>
        </Column>
        <Row style={styles.badge}>
          {listing.state === 'live' && listing.endsAt !== null ? (
            <TimeLeftBadge endsAt={listing.endsAt} />
          ) : (
            <ListingStateBadge state={listing.state} />
          )}
        </Row>
      </Touchable>
    );
  },
);

const useStyles = createStylesHook(colors => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  photo: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  body: { flexGrow: 1, padding: 12, paddingTop: 10 },
  // Has a height only beside a card with a longer title, where the category fills the spare line.
  spacer: { flexGrow: 1, overflow: 'hidden' },
  category: { position: 'absolute', top: 1 },
  price: { marginTop: 2 },
  badge: { position: 'absolute', top: 8, left: 8, right: 8 },
}));
