import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useState, type ReactNode } from 'react';

import type { Adapters } from '../platform/adapters';
import { createServices, type Services } from './createServices';

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

export function ServicesProvider({ adapters, children }: ServicesProviderProps) {
  const [services] = useState(() => createServices(adapters));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider');
  return services;
}

export function useAdapters(): Adapters {
  return useServices().adapters;
}
