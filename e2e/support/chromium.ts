import { copyFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

import { samplePath, USUAL_SAMPLE } from './samples';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const FEED_FOLDER = path.join(__dirname, '../../.expo/camera-feeds');

function findChromium(): string {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const program = process.env.CHROMIUM_PATH || onPath.find(existsSync);
  if (!program) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return program;
}

// Chromium plays a JPEG as a camera only under the name of a video.
function cameraFeed(sample: string): string {
  const feed = path.join(FEED_FOLDER, `${path.basename(sample)}.mjpeg`);
  mkdirSync(FEED_FOLDER, { recursive: true });
  if (!existsSync(feed)) copyFileSync(samplePath(sample), feed);
  return feed;
}

/** The installed Chromium, with a camera that is pointed at a sample label. */
export function chromiumOptions(cameraSample = USUAL_SAMPLE): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFeed(cameraSample)}`,
    ],
  };
}
