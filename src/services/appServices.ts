import type { FailureWording } from '@/core/extractionFailure';
import { createWorkQueue, type WorkQueue } from '@/core/workQueue';
import type { Database } from '@/db/database';
import { migrate } from '@/db/migrate';

import type { DeviceServices } from './device/deviceServices';
import type { RunningExtraction } from './extraction/extractScan';
import { failInterruptedScans } from './recovery/interruptedScans';

export interface AppServices extends DeviceServices {
  db: Database;
  /** Work that changes files and the rows that own them, so that none sees another half done. */
  fileWork: WorkQueue;
  /** By scan id. */
  extractions: Map<string, RunningExtraction>;
  failureWording: FailureWording;
}

export async function openServices(
  device: DeviceServices,
  failureWording: FailureWording,
): Promise<AppServices> {
  const connection = await device.connect();
  try {
    const services: AppServices = {
      ...device,
      db: await migrate(connection),
      fileWork: createWorkQueue(),
      extractions: new Map(),
      failureWording,
    };
    await failInterruptedScans(services);
    return services;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
