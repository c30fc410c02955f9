import { useQuery } from '@tanstack/react-query';

import { useServices } from './services';

/** Undefined while it is looked up; null when the file is missing. */
export function usePhotoUri(name: string): string | null | undefined {
  const { files } = useServices();
  return useQuery({ queryKey: ['photo', name], queryFn: () => files.uriOf(name) }).data;
}
