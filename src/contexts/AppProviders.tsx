import { useEffect, useState, type JSX, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { createStore } from '../store/createStore';
import { monitorConnection } from '../store/monitorConnection';
import { CurrentUserProvider } from './CurrentUserContext';
import { EnvironmentContext, type Environment } from './EnvironmentContext';
import { SnackbarProvider } from './SnackbarContext';

interface AppProvidersProps {
  environment: Environment;
  children: ReactNode;
}

export const AppProviders = ({ environment, children }: AppProvidersProps): JSX.Element => {
  const { apiBaseUrl, deviceServices } = environment;
  const [{ store, persistor }] = useState(() => createStore(apiBaseUrl, deviceServices.storage));
  useEffect(() => monitorConnection(store, deviceServices), [store, deviceServices]);

  return (
    <EnvironmentContext value={environment}>
      <StoreProvider store={store}>
        <PersistGate persistor={persistor}>
          <GestureHandlerRootView>
            <CurrentUserProvider>
              <SnackbarProvider>{children}</SnackbarProvider>
            </CurrentUserProvider>
          </GestureHandlerRootView>
        </PersistGate>
      </StoreProvider>
    </EnvironmentContext>
  );
};
