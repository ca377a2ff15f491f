import type { JSX } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import balloonImage from '../../assets/images/balloon.jpg';
import gradedCardImage from '../../assets/images/graded-card.jpg';
import jerseyImage from '../../assets/images/jersey.jpg';
import { GUTTER, radii, shadows } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { Column, Logo, Row, Text } from '../common';

export const AUTH_HERO_HEIGHT = 204;
const PICTURES_WIDTH = 220;
/** The part of the screen's width that the tagline and the gutters take. */
const RESERVED_WIDTH = 170;

export const AuthHero = (): JSX.Element => {
  const styles = useStyles();
  const scale = Math.min(1, (useWindowDimensions().width - RESERVED_WIDTH) / PICTURES_WIDTH);
  return (
    <Column justify="space-between" style={styles.hero}>
      <View aria-hidden style={[styles.pictures, { transform: [{ scale }] }]}>
        <View style={[styles.tile, styles.leftTile]}>
          <Image source={jerseyImage} style={styles.tileImage} />
        </View>
        <View style={[styles.tile, styles.rightTile]}>
          <Image source={balloonImage} style={styles.tileImage} />
        </View>
        <View style={styles.card}>
          <Image source={gradedCardImage} style={styles.cardImage} />
        </View>
      </View>
      <Logo color="onHero" />
      <Text variant="title1" color="onHero" maxFontSizeMultiplier={1}>
        {'Big finds,\n'}
        <Text variant="title1" color="accent" maxFontSizeMultiplier={1}>
          {'one spot\nat a time.'}
        </Text>
      </Text>
    </Column>
  );
};

export const CompactAuthHero = (): JSX.Element => {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={styles.compactHero}>
      <Logo color="onHero" />
      <Text variant="label" color="onHero" align="right" maxFontSizeMultiplier={1}>
        {'Big finds,\n'}
        <Text variant="label" color="accent" maxFontSizeMultiplier={1}>
          one spot at a time.
        </Text>
      </Text>
    </Row>
  );
};

const useStyles = createStylesHook(colors => ({
  hero: {
    minHeight: AUTH_HERO_HEIGHT,
    paddingTop: 8,
    paddingHorizontal: GUTTER,
    paddingBottom: 28,
  },
  compactHero: { padding: GUTTER, paddingTop: 8 },
  pictures: {
    position: 'absolute',
    right: 14,
    bottom: 28,
    width: PICTURES_WIDTH,
    height: 146,
    transformOrigin: 'right bottom',
  },
  tile: {
    position: 'absolute',
    bottom: 0,
    borderRadius: radii.button,
    boxShadow: `0 0 0 2px ${colors.onHero}, ${shadows.artwork}`,
  },
  leftTile: { left: 10, transform: [{ rotate: '-11deg' }] },
  rightTile: { right: 10, transform: [{ rotate: '11deg' }] },
  tileImage: { width: 84, height: 104, borderRadius: radii.button },
  card: { alignSelf: 'center', borderRadius: 6, boxShadow: shadows.artwork },
  cardImage: { width: 78, height: 129, borderRadius: 6 },
}));
