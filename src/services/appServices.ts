import type { FailureWording } from '@/core/extractionFailure';
import type { Database } from '@/db/database';
import { migrate } from '@/db/migrate';

import type { DeviceServices } from './device/deviceServices';

export interface AppServices extends DeviceServices {
  db: Database;
  failureWording: FailureWording;
}

export async function openServices(
  device: DeviceServices,
  failureWording: FailureWording,
): Promise<AppServices> {
  const connection = await device.connect();
  try {
    return { ...device, db: await migrate(connection), failureWording };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
