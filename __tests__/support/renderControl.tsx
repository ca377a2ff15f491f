import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { JSX } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppProviders } from '../../src/contexts/AppProviders';
import { navigationRef, Stack } from '../../src/navigation/stack';
import { createFakeDevice } from './fakeDevice';
import { API_BASE_URL } from './mockApi';

/** Renders `control` as the only content of a screen. The route `Help` is an empty screen. */
export function renderControl(control: JSX.Element, deviceOptions = {}) {
  const environment = { apiBaseUrl: API_BASE_URL, deviceServices: createFakeDevice(deviceOptions) };
  const Providers = ({ children }) => (
    <SafeAreaInsetsContext value={{ top: 50, bottom: 34, left: 0, right: 0 }}>
      <AppProviders environment={environment}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs">{() => children}</Stack.Screen>
            <Stack.Screen name="Help">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    </SafeAreaInsetsContext>
  );
  render(control, { wrapper: Providers });
}
