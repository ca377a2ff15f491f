import type { JSX } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
}

/** The scrolling body of a screen: a padded column with 12 points between its children. */
export const ScrollContent = ({
  onRefresh,
  contentContainerStyle,
  ...props
}: ScrollContentProps): JSX.Element => {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.scrollView}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
});
