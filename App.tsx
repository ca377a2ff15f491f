import type { JSX } from 'react';
import { AppProviders } from './src/contexts/AppProviders';
import type { Environment } from './src/contexts/EnvironmentContext';
import { AppNavigation } from './src/navigation/AppNavigation';

export const App = (environment: Environment): JSX.Element => (
  <AppProviders environment={environment}>
    <AppNavigation />
  </AppProviders>
);
