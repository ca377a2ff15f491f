import { createContext, useContext } from 'react';
import type { DeviceServices } from '../types/device';

export interface Environment {
  apiBaseUrl: string;
  deviceServices: DeviceServices;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  const environment = useContext(EnvironmentContext);
  if (!environment) {
    throw new Error('useEnvironment was called outside AppProviders');
  }
  return environment;
}
