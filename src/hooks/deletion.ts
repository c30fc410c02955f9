import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteAllData, deleteScans, removeScanPhotos } from '@/services/deletion/deleteData';

import { useScanMutation, useServices } from './services';

export function useDeleteScans() {
  return useScanMutation(deleteScans);
}

export function useRemovePhotos() {
  return useScanMutation(removeScanPhotos);
}

export function useDeleteAllData() {
  const services = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => deleteAllData(services),
    onSettled: () => client.invalidateQueries(),
  });
}
