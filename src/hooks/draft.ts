import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { Draft } from '@/core/draft';
import { PHOTO_COUNTS, type ScanMode } from '@/core/photoRules';
import { addPhotos } from '@/services/capture/addPhotos';
import { changeDraftMode, removeDraftPhoto } from '@/services/capture/editDraft';
import { openLibrary } from '@/services/capture/libraryPick';

import { useRecord } from './record';
import { SCANS_KEY, useServices } from './services';
import { useSettings } from './settings';

/** The stored draft with the given id, or else a new one. Its edits reject when storage fails. */
export function useDraft(asked: Partial<Draft>) {
  const services = useServices();
  const client = useQueryClient();
  const { defaultMode } = useSettings();
  const [freshId] = useState(() => services.makeId());
  const { data: record, isPending } = useRecord(asked.id ?? freshId);

  const draft: Draft = {
    id: record?.id ?? freshId,
    mode: record?.mode ?? asked.mode ?? defaultMode,
  };
  const images = record?.images ?? [];
  const refresh = () => client.invalidateQueries({ queryKey: [SCANS_KEY] });
  const adding = useMutation({
    mutationFn: (uris: string[]) => addPhotos(services, draft, uris, refresh),
    onSettled: refresh,
  });

  return {
    ...draft,
    images,
    status: record?.status,
    loading: asked.id !== undefined && isPending,
    adding: adding.isPending,
    add: adding.mutateAsync,
    remove: (imageId: string) => removeDraftPhoto(services, draft, imageId).finally(refresh),
    changeMode: (mode: ScanMode) => changeDraftMode(services, { ...draft, mode }).finally(refresh),
    // At least one, so that Standard mode's photo can be replaced.
    pick: () =>
      openLibrary(services, draft, Math.max(1, PHOTO_COUNTS[draft.mode].max - images.length)),
  };
}

export type DraftEditor = ReturnType<typeof useDraft>;
