import { createContext, useContext } from 'react';

import type { AppConfig, Services } from './types';

export const ServicesContext = createContext<Services | null>(null);
export const ConfigContext = createContext<AppConfig | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useConfig(): AppConfig {
  const config = useContext(ConfigContext);
  if (!config) throw new Error('useConfig requires a ConfigContext provider');
  return config;
}
