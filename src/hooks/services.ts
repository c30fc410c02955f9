import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useContext } from 'react';

import { StartupContext, type Startup } from '@/providers/ServicesProvider';
import type { AppServices } from '@/services/appServices';

/** The first part of the key of every query that a write to scans can outdate. */
export const SCANS_KEY = 'scans';

export function useStartup(): Startup {
  const startup = useContext(StartupContext);
  if (!startup) throw new Error('The entry point handed in no services.');
  return startup;
}

export function useServices(): AppServices {
  const { services } = useStartup();
  if (!services) throw new Error('A screen was shown before the database opened.');
  return services;
}

/** A write to scans. What is on screen refreshes afterwards, also after a failure part-way. */
export function useScanMutation<Input = void, Result = void>(
  write: (services: AppServices, input: Input) => Promise<Result>,
) {
  const services = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(services, input),
    onSettled: () => void client.invalidateQueries({ queryKey: [SCANS_KEY] }),
  });
}
