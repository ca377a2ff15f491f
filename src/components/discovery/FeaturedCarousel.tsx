import { useState, type JSX } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import type { ListingSummary } from '../../types/api';
import { PageDots } from '../listings/PageDots';
import { FeaturedCard } from './FeaturedCard';

const CARD_GAP = 12;
/** Lets the edge of the next card show on all but narrow phones. */
const MAX_CARD_WIDTH = 334;

export const FeaturedCarousel = ({
  listings,
}: {
  listings: ListingSummary[];
}): JSX.Element | null => {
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
      <PageDots pageCount={listings.length} currentIndex={currentIndex} style={styles.dots} />
    </View>
  );
};

const styles = StyleSheet.create({
  // The list clips its content, so the space for the cards' shadows is inside it.
  carousel: { marginTop: -GUTTER },
  cards: { gap: CARD_GAP, padding: GUTTER, paddingBottom: 26 },
  dots: { bottom: 8, alignSelf: 'center' },
});
