import type { JSX } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, shadows } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { RevealAnimation } from '../../hooks/useRevealAnimation';
import type { Listing } from '../../types/api';
import { Photo } from '../common';
import { Confetti, Halo, Rays } from './Celebration';
import { SpotMedal } from './SpotMedal';

const MIN_PHOTO_HEIGHT = 116;
const MAX_PHOTO_HEIGHT = 264;
/** The height that the rest of the result screen needs. */
const RESERVED_HEIGHT = 540;
const PHOTO_ASPECT_RATIO = 0.84;

interface ResultArtworkProps {
  listing: Listing;
  animation: RevealAnimation;
}

/** Decorative: the item in a tilted frame with the medal, and the celebration for its winner. */
export const ResultArtwork = ({ listing, animation }: ResultArtworkProps): JSX.Element => {
  const styles = useStyles();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = Math.min(MAX_PHOTO_HEIGHT, Math.max(MIN_PHOTO_HEIGHT, availableHeight));
  const layerStyle = [styles.layer, { width: 2 * height, height: 2 * height }];
  const { spinProgress, revealProgress } = animation;
  const revealStyle = {
    opacity: revealProgress,
    transform: [
      { scale: revealProgress.interpolate({ inputRange: [0, 1], outputRange: [0.4, 1] }) },
    ],
  };
  const rotateY = spinProgress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '1080deg'],
  });
  const spinStyle = {
    opacity: revealProgress.interpolate({
      inputRange: [0, 1],
      outputRange: [1, 0],
      extrapolate: 'clamp',
    }),
    transform: [{ perspective: 600 }, { rotateY }],
  };

  return (
    <View aria-hidden style={styles.container}>
      <View style={layerStyle}>
        <Halo />
      </View>
      {listing.isWinner && (
        <>
          <Animated.View style={[layerStyle, { opacity: revealProgress }]}>
            <Rays />
          </Animated.View>
          <Animated.View style={[layerStyle, revealStyle]}>
            <Confetti />
          </Animated.View>
        </>
      )}
      <View>
        <View style={styles.frame}>
          <Photo
            url={listing.photoUrls[0]}
            style={[styles.photo, { width: height * PHOTO_ASPECT_RATIO, height }]}
          />
        </View>
        {/* Not collapsed into its parent, or on iOS the spinning medal would cut into the photo. */}
        <View collapsable={false} style={styles.medal}>
          <Animated.View style={spinStyle}>
            <SpotMedal spotNumber={null} />
          </Animated.View>
          <Animated.View style={[StyleSheet.absoluteFill, revealStyle]}>
            <SpotMedal spotNumber={listing.winnerSpot} />
          </Animated.View>
        </View>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 8,
    paddingBottom: 12,
    pointerEvents: 'none',
  },
  layer: { position: 'absolute' },
  frame: {
    padding: 5,
    borderRadius: radii.sheet,
    backgroundColor: colors.onHero,
    boxShadow: shadows.artwork,
    transform: [{ rotate: '-6deg' }],
  },
  photo: { borderRadius: radii.card, backgroundColor: colors.onHero },
  medal: { position: 'absolute', right: -52, bottom: -14 },
}));
