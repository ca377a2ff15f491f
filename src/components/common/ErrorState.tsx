import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { JSX } from 'react';
import { NETWORK_ERROR, toApiError } from '../../services/apiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export const ErrorState = ({ error, onRetry }: ErrorStateProps): JSX.Element => {
  const { status, code, message } = toApiError(error);
  const action = { label: 'Try again', icon: RefreshCw, onPress: onRetry };

  if (status === 403 || status === 404) {
    return <EmptyState icon={SearchX} title="Not available" message={message} />;
  }
  if (code === NETWORK_ERROR.code) {
    return (
      <EmptyState
        icon={WifiOff}
        title="No connection"
        message="This will load as soon as you're back online."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="urgent"
      title="That didn't load"
      message={message}
      action={action}
    />
  );
};
