import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { Services } from '@/services/createServices';
import { createQueryClient, keepQueriesFresh } from './queryClient';

const ServicesContext = createContext<Services | null>(null);

interface Props {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () => keepQueriesFresh(queryClient, services),
    [queryClient, services]
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('ServicesProvider is missing.');
  return services;
}
