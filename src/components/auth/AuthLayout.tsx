import { useEffect, useRef, type JSX, type ReactNode } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radii } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import {
  ActionBar,
  Column,
  FormScrollView,
  HeroSurface,
  OfflineBanner,
  Screen,
  Text,
} from '../common';
import { AUTH_HERO_HEIGHT, AuthHero, CompactAuthHero } from './AuthHero';

/** On a shorter screen the pictures would push fields out of view. */
const MIN_FULL_HERO_SCREEN_HEIGHT = 760;

interface AuthLayoutProps {
  title: string;
  offlineMessage: string;
  /** Scrolls once each time that it becomes true. */
  shouldScrollToEnd?: boolean;
  mainAction: ReactNode;
  /** Leads to the other form. Hidden while the keyboard is open, to leave room for the fields. */
  alternativeAction: ReactNode;
  children: ReactNode;
}

export const AuthLayout = ({
  title,
  offlineMessage,
  shouldScrollToEnd,
  mainAction,
  alternativeAction,
  children,
}: AuthLayoutProps): JSX.Element => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useWindowDimensions().height < MIN_FULL_HERO_SCREEN_HEIGHT;
  const backdropHeight = insets.top + AUTH_HERO_HEIGHT + radii.sheet;
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (shouldScrollToEnd) {
      scrollViewRef.current?.scrollToEnd();
    }
  }, [shouldScrollToEnd]);

  return (
    <Screen hasDarkTop>
      {/* The gradient does not scroll, so the status bar always has a dark ground. */}
      <HeroSurface style={[styles.backdrop, { height: backdropHeight }]} />
      <FormScrollView
        ref={scrollViewRef}
        bounces={false}
        style={[styles.scrollView, { marginTop: insets.top }]}
        contentContainerStyle={styles.content}
      >
        {isCompact ? <CompactAuthHero /> : <AuthHero />}
        <Column style={styles.sheet}>
          <Text role="heading" variant="title2">
            {title}
          </Text>
          <OfflineBanner message={offlineMessage} />
          {children}
        </Column>
      </FormScrollView>
      <ActionBar>
        {mainAction}
        {!isKeyboardVisible && alternativeAction}
      </ActionBar>
    </Screen>
  );
};

const useStyles = createStylesHook(colors => ({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrollView: { flex: 1 },
  content: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    paddingTop: 20,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
