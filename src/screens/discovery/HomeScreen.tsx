import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Trophy from 'lucide-react-native/icons/trophy';
import { useRef, type JSX } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import {
  ListGroup,
  ListRow,
  Logo,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '../../components/common';
import { FeaturedCarousel } from '../../components/discovery/FeaturedCarousel';
import { ListingSection } from '../../components/discovery/ListingSection';
import { NoListingsState } from '../../components/discovery/NoListingsState';
import { SearchButton } from '../../components/discovery/SearchField';
import { HeaderSurface } from '../../components/navigation/Header';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { WalletPill } from '../../components/wallet/WalletPill';
import { GUTTER, radii } from '../../config/theme';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import type { TabScreenProps } from '../../navigation/types';
import { useGetHomeFeedQuery } from '../../services/discoveryApi';
import type { HomeFeed } from '../../types/api';
import { SECOND_MS } from '../../utils/time';

const POLLING_INTERVAL_MS = 30 * SECOND_MS;

export const HomeScreen = ({ navigation }: TabScreenProps<'Home'>): JSX.Element => {
  const query = useGetHomeFeedQuery(undefined, usePollingOptions(true, POLLING_INTERVAL_MS));
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  const titleRow = (
    <>
      <Logo />
      <Row>
        <WalletPill />
        <NotificationBell />
      </Row>
    </>
  );
  const header = (
    <HeaderSurface titleRow={titleRow}>
      <SearchButton onPress={() => navigation.navigate('Browse', { shouldStartSearch: true })} />
    </HeaderSurface>
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {feed => (
          <ScrollContent ref={scrollViewRef} onRefresh={query.refetch}>
            {feed.endingSoon.length > 0 ? <HomeSections feed={feed} /> : <NoListingsState />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

const HomeSections = ({ feed }: { feed: HomeFeed }): JSX.Element => {
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.edgeToEdge}>
        <FeaturedCarousel listings={feed.featured} />
        <ListingSection title="Ending soon" sort="ending_soon" listings={feed.endingSoon} />
        <ListingSection title="Just listed" sort="newest" listings={feed.justListed} />
        <ListingSection title="Almost full" sort="fullest" listings={feed.almostFull} />
      </View>
      <ListGroup>
        <ListRow
          icon={Trophy}
          tone="gold"
          title="Recent results"
          subtitle="See who won and check each certificate"
          onPress={() => navigation.navigate('RecentResults')}
        />
        <ListRow
          icon={Heart}
          title="Watchlist"
          subtitle="Listings you saved for later"
          onPress={() => navigation.navigate('Watchlist')}
        />
      </ListGroup>
    </>
  );
};

const HomeSkeleton = (): JSX.Element => {
  const section = (
    <>
      <SkeletonBlock width={120} height={20} />
      <Row gap={12}>
        <SkeletonBlock width={164} height={218} radius={radii.card} />
        <SkeletonBlock width={164} height={218} radius={radii.card} />
        <SkeletonBlock width={164} height={218} radius={radii.card} />
      </Row>
    </>
  );
  return (
    <Skeleton>
      <SkeletonBlock height={196} radius={radii.sheet} />
      {section}
      {section}
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER },
});
