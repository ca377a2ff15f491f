import { useIsFocused } from '@react-navigation/native';
import { useEffect, type JSX } from 'react';
import { Animated } from 'react-native';
import { useRevealAnimation } from '../../hooks/useRevealAnimation';
import { useMarkResultSeenMutation } from '../../services/activityApi';
import type { Listing } from '../../types/api';
import { Column, OfflineBanner } from '../common';
import { ResultActions } from './ResultActions';
import { ResultArtwork } from './ResultArtwork';
import { ResultSummary } from './ResultSummary';

/** Shows a filled listing as pending, and reveals the result once it is drawn. */
export const ResultReveal = ({ listing }: { listing: Listing }): JSX.Element => {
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
    <>
      <ResultArtwork listing={listing} animation={animation} />
      <Animated.View style={isDrawn && { opacity: animation.revealProgress }}>
        <Column gap={16}>
          <ResultSummary listing={listing} />
          {!isDrawn && <OfflineBanner message="Reconnect to see the result." />}
          <ResultActions listing={listing} />
        </Column>
      </Animated.View>
    </>
  );
};
