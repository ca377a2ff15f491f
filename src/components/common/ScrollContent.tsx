import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { FormScrollView, type FormScrollViewProps } from './FormScrollView';

interface ScrollContentProps extends FormScrollViewProps {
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
    <FormScrollView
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
