import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';

import { MOST_PHOTOS } from '@/core/draft';
import { SCAN_MODES, type ScanMode } from '@/core/photoRules';
import { useDraft } from '@/hooks/draft';
import { usePermissions } from '@/hooks/permissions';

import type { Problem } from './Problems';

// How long the library or a permission prompt may take to cover the button that opened it.
const OPENING_MS = 1000;

// Outlives the screen, so that "Save and scan next" goes straight back to the camera.
let lastPhotoWasShot = false;

/** The draft on New scan, and all that the screen and its camera can do to it. */
export function useNewScan() {
  const params = useLocalSearchParams<{ id?: string; mode?: string }>();
  const draft = useDraft({ id: params.id, mode: SCAN_MODES.find((mode) => mode === params.mode) });
  const { askForCamera } = usePermissions();
  const [problems, setProblems] = useState<Problem[]>([]);
  const nextBottle = params.mode !== undefined && params.id === undefined;
  const [cameraOpen, setCameraOpen] = useState(nextBottle && lastPhotoWasShot);
  const [gainedPhotos, setGainedPhotos] = useState(false);
  const [secondPhoto, setSecondPhoto] = useState(false);
  const openingSince = useRef(0);

  async function attempt(action: () => Promise<unknown>) {
    setProblems([]);
    setSecondPhoto(false);
    await action().catch((error: Error) => setProblems([error]));
  }

  // The address names the draft, so that a reload comes back to it.
  function edit(change: () => Promise<unknown>, mode = draft.mode) {
    router.setParams({ id: draft.id, mode });
    return attempt(change);
  }

  function add(uris: string[], source: 'camera' | 'library') {
    lastPhotoWasShot = source === 'camera';
    if (draft.mode === 'standard') setCameraOpen(false);
    return edit(async () => {
      setGainedPhotos(true);
      const { added, refused } = await draft.add(uris);
      setProblems([...new Set(refused)]);
      setSecondPhoto(draft.mode === 'standard' && draft.images.length === 1 && added === 1);
    });
  }

  async function ifRoom(action: () => Promise<unknown>) {
    if (draft.images.length >= MOST_PHOTOS) return setProblems(['tooMany']);
    if (Date.now() - openingSince.current < OPENING_MS) return;
    openingSince.current = Date.now();
    await attempt(action);
    openingSince.current = 0;
  }

  return {
    draft,
    problems,
    cameraOpen,
    gainedPhotos,
    /** Standard mode has just been given a second photo, and the user has to choose. */
    secondPhoto,
    dismissSecondPhoto: () => setSecondPhoto(false),
    remove: (imageId: string) => edit(() => draft.remove(imageId)),
    changeMode: (mode: ScanMode) => edit(() => draft.changeMode(mode), mode),
    openLibrary: () =>
      ifRoom(async () => {
        const picked = await draft.pick();
        if (picked === 'denied') setProblems(['libraryDenied']);
        else if (picked === 'unopened') setProblems(['notAnImage']);
        else if (picked.length > 0) await add(picked, 'library');
      }),
    openCamera: () =>
      ifRoom(async () => {
        const access = await askForCamera();
        if (access === 'granted') setCameraOpen(true);
        else setProblems([access]);
      }),
    shoot: (expose: () => Promise<string | undefined>) =>
      ifRoom(async () => {
        const uri = await expose();
        if (uri) await add([uri], 'camera');
        else setProblems(['shotFailed']);
      }),
    closeCamera(problem?: Problem) {
      setCameraOpen(false);
      setProblems(problem ? [problem] : []);
    },
  };
}

export type NewScan = ReturnType<typeof useNewScan>;
