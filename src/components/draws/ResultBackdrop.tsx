import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { JSX, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../config/theme';
import { HeroSurface, IconButton, Text } from '../common';

/** The result screen's full-height gradient, with its title and Close button. */
export const ResultBackdrop = ({ children }: { children: ReactNode }): JSX.Element => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <HeroSurface gap={0} isFlexible style={{ paddingTop: insets.top }}>
      <View style={[styles.closeButton, { top: insets.top }]}>
        <IconButton icon={X} label="Close" tone="onHero" onPress={() => navigation.goBack()} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, 12) }]}
      >
        <Text variant="headline" color="onHero" align="center" style={styles.title}>
          Result
        </Text>
        {children}
      </ScrollView>
    </HeroSurface>
  );
};

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', left: GUTTER - 4, zIndex: 1, padding: 4 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 12 },
  title: { zIndex: 1 },
});
