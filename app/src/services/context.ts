import { createContext, use } from 'react';
import type { Services } from './types';

export const ServicesContext = createContext<Services | null>(null);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
