import { useNavigation } from '@react-navigation/native';
import { memo, type JSX } from 'react';
import { radii, shadows } from '../../config/theme';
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
        <Column gap={2} justify="space-between" style={styles.body}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {listing.title}
          </Text>
          <Column gap={6}>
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
  badge: { position: 'absolute', top: 8, left: 8, right: 8 },
}));
