import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type JSX, type ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useColors } from '../../hooks/useColors';
import { api } from '../../services/api';
import { Column, EmptyState, ScrollContent } from '../common';

const RecoveryView = ({ onRestart }: { onRestart: () => void }): JSX.Element => {
  const dispatch = useAppDispatch();
  const colors = useColors();

  const restartApp = (): void => {
    // A cached response may have caused the error. The session and the listing form stay.
    dispatch(api.util.resetApiState());
    onRestart();
  };

  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          tone="urgent"
          title="Something went wrong"
          message="Your wallet, spots and orders are safe. Restart to carry on."
          action={{ label: 'Restart Spotlot', icon: RefreshCw, onPress: restartApp }}
        />
      </ScrollContent>
    </Column>
  );
};

/** Replaces the app with a recovery screen when rendering throws. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryView onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
