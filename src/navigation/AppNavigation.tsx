import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { useColors } from '../hooks/useColors';
import { RootNavigator } from './RootNavigator';
import { navigationRef } from './stack';
import { useDeepLinks } from './useDeepLinks';

export const AppNavigation = ({ initialState }: { initialState?: InitialState }): JSX.Element => {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
};
