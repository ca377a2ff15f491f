import Globe from 'lucide-react-native/icons/globe';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEnvironment } from '../../contexts/EnvironmentContext';
import { createStylesHook } from '../../hooks/useColors';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { ScrollContent } from './ScrollContent';
import { CardsSkeleton } from './Skeleton';

interface BrowserViewProps {
  url: string;
  /** Says what a failure to load means for the member. */
  failureMessage: string;
}

/** A provider's page in the in-app browser, with loading and failure states. */
export const BrowserView = ({ url, failureMessage }: BrowserViewProps): JSX.Element => {
  const styles = useStyles();
  const { InAppBrowser } = useEnvironment().deviceServices;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <ScrollContent>
        <EmptyState
          icon={Globe}
          title="The page didn't load"
          message={failureMessage}
          action={{ label: 'Try again', icon: RefreshCw, onPress: () => setStatus('loading') }}
        />
      </ScrollContent>
    );
  }
  return (
    <Column isFlexible>
      <InAppBrowser
        url={url}
        // A page with an HTTP error finishes loading after it has reported the error.
        onLoad={() => setStatus(current => (current === 'loading' ? 'loaded' : current))}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <CardsSkeleton />
        </View>
      )}
    </Column>
  );
};

const useStyles = createStylesHook(colors => ({
  overlay: { backgroundColor: colors.background },
}));
