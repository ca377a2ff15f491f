import type { JSX, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type FlatList } from 'react-native';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '../../config/theme';
import type { ListingSummary } from '../../types/api';
import { PagedList, Row, Skeleton, SkeletonBlock, type PagedQueryState } from '../common';
import { ListingCard } from '../listings/ListingCard';

const CARD_GAP = 12;
const PHOTO_ASPECT_RATIO = 1.24;
const SKELETON_CARD_COUNT = 6;
/** Below this `width / fontScale`, two columns would cut off most of each title. */
const MIN_TWO_COLUMN_WIDTH = 275;

interface ListingGridProps {
  ref?: Ref<FlatList<ListingSummary>>;
  query: PagedQueryState<ListingSummary>;
  header?: JSX.Element;
  emptyState: JSX.Element;
  skeleton?: JSX.Element;
  /** Returns a control for the bottom right corner of a card's photo. */
  renderAction?: (listing: ListingSummary) => ReactNode;
}

/** An endless grid of listing cards. */
export const ListingGrid = ({ header, renderAction, ...props }: ListingGridProps): JSX.Element => {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  const cardWidth = Math.floor((width - 2 * GUTTER - (columnCount - 1) * CARD_GAP) / columnCount);
  const photoHeight = Math.round(cardWidth / PHOTO_ASPECT_RATIO);

  return (
    <PagedList
      // A FlatList cannot change its number of columns.
      key={columnCount}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
      initialNumToRender={4}
      ListHeaderComponent={header}
      skeleton={<GridSkeleton cardWidth={cardWidth} />}
      renderItem={({ item }) => (
        <Row align="stretch">
          <ListingCard listing={item} width={cardWidth} photoHeight={photoHeight} />
          {renderAction && (
            <View style={[styles.action, { top: photoHeight - MIN_TOUCH_SIZE }]}>
              {renderAction(item)}
            </View>
          )}
        </Row>
      )}
      {...props}
    />
  );
};

const GridSkeleton = ({ cardWidth }: { cardWidth: number }): JSX.Element => (
  <Skeleton>
    <SkeletonBlock width={120} height={16} />
    <Row gap={CARD_GAP} isWrapping>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <SkeletonBlock key={index} width={cardWidth} height={238} radius={radii.card} />
      ))}
    </Row>
  </Skeleton>
);

const styles = StyleSheet.create({
  row: { gap: CARD_GAP },
  action: { position: 'absolute', right: 8 },
});
