import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import type { JSX } from 'react';
import { View } from 'react-native';
import { fonts, radii, shadows } from '../../config/theme';
import { createStylesHook } from '../../hooks/useColors';
import type { TabParamList } from '../../navigation/types';
import { CountBadge, Icon, Row, Text, Touchable } from '../common';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Browse: Search,
  Activity: Ticket,
  Profile: UserRound,
};
const MAX_LABEL_SCALE = 1.3;

interface TabProps {
  name: keyof TabParamList;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

const Tab = ({ name, badgeCount, isSelected, onPress }: TabProps): JSX.Element => {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} to check` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <View style={styles.icon}>
        <Icon icon={TAB_ICONS[name]} size={24} strokeWidth={isSelected ? 2.4 : 1.8} color={color} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="tab"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={isSelected && styles.selectedLabel}
      >
        {name}
      </Text>
    </Touchable>
  );
};

export const TabBar = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): JSX.Element => {
  const styles = useStyles();
  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name as keyof TabParamList}
      badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
      isSelected={index === state.index}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name, route.params);
      }}
    />
  ));

  return (
    <Row
      gap={0}
      align="stretch"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}
    >
      <View role="tablist" style={styles.tabPair}>
        {tabs.slice(0, 2)}
      </View>
      <Touchable
        aria-label="Sell an item"
        onPress={() => navigation.navigate('CreateListing')}
        style={styles.tab}
      >
        <View style={styles.sellButton}>
          <Icon icon={Plus} size={26} strokeWidth={2.5} color="onPrimary" />
        </View>
        <Text variant="tab" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          Sell
        </Text>
      </Touchable>
      <View role="tablist" style={styles.tabPair}>
        {tabs.slice(2)}
      </View>
    </Row>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabPair: { flex: 2, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 4, paddingTop: 8 },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.primary,
  },
  icon: { width: 48, alignItems: 'center' },
  badge: { top: -6, right: 0 },
  selectedLabel: { fontFamily: fonts.extraBold },
  sellButton: {
    width: 64,
    height: 64,
    marginTop: -36,
    marginBottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: shadows.sellButton,
  },
}));
