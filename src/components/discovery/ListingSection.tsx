import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../config/theme';
import type { ListingSort, ListingSummary } from '../../types/api';
import { ListingCard } from '../listings/ListingCard';
import { SectionHeading } from './SectionHeading';

const CARD_WIDTH = 164;
const MAX_CARD_SCALE = 1.5;

interface ListingSectionProps {
  title: string;
  listings: ListingSummary[];
  /** The order in which "See all" opens Browse. */
  sort: ListingSort;
}

/** One of Home's horizontal rows. */
export const ListingSection = ({
  title,
  listings,
  sort,
}: ListingSectionProps): JSX.Element | null => {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const cardWidth = CARD_WIDTH * Math.min(Math.max(fontScale, 1), MAX_CARD_SCALE);
  if (listings.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading
        title={title}
        onSeeAll={() => navigation.navigate('Tabs', { screen: 'Browse', params: { sort } })}
        style={styles.heading}
      />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={listings}
        renderItem={({ item }) => (
          <ListingCard listing={item} width={cardWidth} photoHeight={120} />
        )}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER },
  cards: { gap: 12, padding: GUTTER, paddingTop: 8 },
});
