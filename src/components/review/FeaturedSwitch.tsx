import Star from 'lucide-react-native/icons/star';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../common';

interface FeaturedSwitchProps {
  value: boolean;
  onChange: (isFeatured: boolean) => void;
  isDisabled?: boolean;
}

export const FeaturedSwitch = (props: FeaturedSwitchProps): JSX.Element => (
  <View style={styles.row}>
    <SwitchRow title="Feature on Home" icon={Star} tone="accent" {...props} />
  </View>
);

const styles = StyleSheet.create({
  // The action bar supplies the spacing that a list row brings with it.
  row: { marginTop: -10, marginBottom: -6 },
});
