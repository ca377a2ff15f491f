import { useIsFocused, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, type JSX } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../config/theme';
import { useRevealAnimation } from '../../hooks/useRevealAnimation';
import { useMarkResultSeenMutation } from '../../services/activityApi';
import type { Listing } from '../../types/api';
import { Column, HeroSurface, IconButton, OfflineBanner, Text } from '../common';
import { ResultActions } from './ResultActions';
import { ResultArtwork } from './ResultArtwork';
import { ResultSummary } from './ResultSummary';

/** Shows a filled listing as pending, and reveals the result once it is drawn. */
export const ResultReveal = ({ listing }: { listing: Listing }): JSX.Element => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [markResultSeen] = useMarkResultSeenMutation();
  const isDrawn = listing.state === 'drawn';
  const isSeenByEntrant = useIsFocused() && isDrawn && listing.ownedSpotCount > 0;
  const animation = useRevealAnimation(isDrawn);

  useEffect(() => {
    if (isSeenByEntrant) {
      void markResultSeen(listing.id);
    }
  }, [isSeenByEntrant, listing.id, markResultSeen]);

  return (
    <HeroSurface gap={0} isFlexible style={{ paddingTop: insets.top }}>
      <View style={[styles.closeButton, { top: insets.top }]}>
        <IconButton icon={X} label="Close" tone="onHero" onPress={() => navigation.goBack()} />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text variant="headline" color="onHero" align="center" style={styles.title}>
          Result
        </Text>
        <ResultArtwork listing={listing} animation={animation} />
        <Animated.View style={isDrawn && { opacity: animation.revealProgress }}>
          <ResultSummary listing={listing} />
        </Animated.View>
      </ScrollView>
      <Animated.View style={isDrawn && { opacity: animation.revealProgress }}>
        <Column gap={8} style={[styles.actions, { paddingBottom: Math.max(insets.bottom, 12) }]}>
          {!isDrawn && <OfflineBanner message="Reconnect to see the result." />}
          <ResultActions listing={listing} />
        </Column>
      </Animated.View>
    </HeroSurface>
  );
};

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', left: GUTTER - 4, zIndex: 1, padding: 4 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
  title: { zIndex: 1 },
  actions: { paddingTop: 8, paddingHorizontal: GUTTER },
});
