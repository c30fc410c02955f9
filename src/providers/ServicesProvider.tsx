import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createContext, useMemo, useState, type ReactNode } from 'react';

import type { AppServices } from '@/services/appServices';

export interface Startup {
  services: AppServices | undefined;
  error: Error | null;
  retry(): void;
}

export const StartupContext = createContext<Startup | null>(null);

function createQueryClient() {
  // Everything is local: nothing waits for a network, and only a write makes data stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

interface Props {
  open(): Promise<AppServices>;
  children: ReactNode;
}

export function ServicesProvider({ open, children }: Props) {
  const [client] = useState(createQueryClient);
  const { data, error, refetch } = useQuery(
    { queryKey: ['services'], queryFn: open, staleTime: 'static', structuralSharing: false },
    client,
  );
  const startup = useMemo(
    () => ({ services: data, error, retry: () => void refetch() }),
    [data, error, refetch],
  );

  return (
    <QueryClientProvider client={client}>
      <StartupContext value={startup}>{children}</StartupContext>
    </QueryClientProvider>
  );
}
