import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Row, Text, TextButton } from '../common';

interface SectionHeadingProps {
  title: string;
  onSeeAll?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const SectionHeading = ({ title, onSeeAll, style }: SectionHeadingProps): JSX.Element => (
  <Row justify="space-between" style={[styles.heading, style]}>
    <Text role="heading" variant="title3">
      {title}
    </Text>
    {onSeeAll && (
      <TextButton
        label="See all"
        accessibilityLabel={`See all: ${title}`}
        trailingIcon={ChevronRight}
        onPress={onSeeAll}
      />
    )}
  </Row>
);

const styles = StyleSheet.create({
  // Above the next sibling, which would otherwise cover part of the button's hit area.
  heading: { zIndex: 1, minHeight: 28 },
});
