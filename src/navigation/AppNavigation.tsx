import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { JSX } from 'react';
import { useColors } from '../hooks/useColors';
import { RootNavigator } from './RootNavigator';
import { navigationRef } from './stack';

export const AppNavigation = ({ initialState }: { initialState?: InitialState }): JSX.Element => {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} initialState={initialState}>
      <RootNavigator />
    </NavigationContainer>
  );
};
