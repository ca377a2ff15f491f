import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { ErrorBoundary } from '../components/navigation/ErrorBoundary';
import { useColors } from '../hooks/useColors';
import { RootNavigator } from './RootNavigator';
import { navigationRef } from './stack';
import { useDeepLinks } from './useDeepLinks';

export const AppNavigation = ({ initialState }: { initialState?: InitialState }): JSX.Element => {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  const [isReady, setIsReady] = useState(false);
  // Outside the error boundary, or a restart would reopen the link that caused the error.
  useDeepLinks(isReady);

  return (
    <ErrorBoundary>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={initialState}
        onReady={() => setIsReady(true)}
      >
        <RootNavigator />
      </NavigationContainer>
    </ErrorBoundary>
  );
};
