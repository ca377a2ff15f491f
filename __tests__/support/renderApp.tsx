import { cleanupAsync, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'react-redux';
import { AppProviders } from '../../src/contexts/AppProviders';
import { AppNavigation } from '../../src/navigation/AppNavigation';
import { navigationRef } from '../../src/navigation/stack';
import { api } from '../../src/services/api';
import { createFakeDevice } from './fakeDevice';
import { buildUser } from './fixtures';
import { API_BASE_URL } from './mockApi';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 50, bottom: 34, left: 0, right: 0 },
};

const stores = new Set();

const StoreRecorder = () => {
  stores.add(useStore());
  return null;
};

/**
 * Renders the real store and navigator on the screen `name`, signed in as `user` (null for signed
 * out). `previousRoutes` lie below it in the stack, and `device` goes to `createFakeDevice`.
 */
export async function renderApp(
  name?: string,
  params?: object,
  { user = buildUser(), previousRoutes = [], device: deviceOptions = {} } = {},
) {
  const device = createFakeDevice(deviceOptions);
  if (user && !device.storedItems.has('persist:session')) {
    const session = {
      token: JSON.stringify('token-1'),
      user: JSON.stringify(user),
      _persist: '{"version":1}',
    };
    device.storedItems.set('persist:session', JSON.stringify(session));
  }
  const initialState = name ? { routes: [...previousRoutes, { name, params }] } : undefined;

  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppProviders environment={{ apiBaseUrl: API_BASE_URL, deviceServices: device }}>
        <StoreRecorder />
        <AppNavigation initialState={initialState} />
      </AppProviders>
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return device;
}

export function renderTab(tabName: string, params?: object, options?: object) {
  return renderApp('Tabs', { screen: tabName, params }, options);
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

afterEach(async () => {
  await cleanupAsync();
  // Cache expiry timers would otherwise keep Jest running.
  stores.forEach(store => store.dispatch(api.util.resetApiState()));
  stores.clear();
  // The store notifies its subscribers in the next frame, which must precede Jest's teardown.
  await new Promise(requestAnimationFrame);
});
