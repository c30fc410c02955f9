import type { CameraView } from 'expo-camera';

const WARM_UP_TRIES = 20;
const WARM_UP_PAUSE_MS = 100;

/** The new photo's temporary address. A camera may call itself ready just before its first frame. */
export async function expose(
  camera: CameraView | null,
  triesLeft = WARM_UP_TRIES,
): Promise<string | undefined> {
  try {
    return (await camera?.takePictureAsync())?.uri;
  } catch (error) {
    const warmingUp =
      error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';
    if (!warmingUp || triesLeft === 0) return undefined;
    await new Promise((resolve) => setTimeout(resolve, WARM_UP_PAUSE_MS));
    return expose(camera, triesLeft - 1);
  }
}
