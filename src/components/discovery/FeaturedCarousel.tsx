import { useState, type JSX } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { GUTTER, radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { ListingSummary } from '../../types/api';
import { Row } from '../common';
import { FeaturedCard } from './FeaturedCard';

const CARD_GAP = 12;
/** Lets the edge of the next card show on all but narrow phones. */
const MAX_CARD_WIDTH = 334;

export const FeaturedCarousel = ({
  listings,
}: {
  listings: ListingSummary[];
}): JSX.Element | null => {
  const styles = useStyles();
  const [currentIndex, setCurrentIndex] = useState(0);
  const hasSeveralCards = listings.length > 1;
  const contentWidth = useWindowDimensions().width - 2 * GUTTER;
  const cardWidth = hasSeveralCards ? Math.min(contentWidth, MAX_CARD_WIDTH) : contentWidth;
  const snapInterval = cardWidth + CARD_GAP;
  if (listings.length === 0) {
    return null;
  }
  return (
    <View style={styles.carousel}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={snapInterval}
        decelerationRate="fast"
        disableIntervalMomentum
        data={listings}
        initialNumToRender={2}
        onScroll={event =>
          setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / snapInterval))
        }
        renderItem={({ item }) => <FeaturedCard listing={item} width={cardWidth} />}
        contentContainerStyle={styles.cards}
      />
      {hasSeveralCards && (
        <Row aria-hidden gap={6} style={styles.dots}>
          {listings.map((listing, index) => (
            <View
              key={listing.id}
              style={[styles.dot, index === currentIndex && styles.currentDot]}
            />
          ))}
        </Row>
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  // The list clips its content, so the space for the cards' shadows is inside it.
  carousel: { marginTop: -GUTTER },
  cards: { gap: CARD_GAP, padding: GUTTER, paddingBottom: 26 },
  dots: { position: 'absolute', bottom: 8, alignSelf: 'center', pointerEvents: 'none' },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    opacity: 0.3,
  },
  currentDot: { width: 18, opacity: 1 },
}));
