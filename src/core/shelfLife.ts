import { DateTime } from 'luxon';

const SOON_DAYS = 30;

export type ExpiryWarning = 'expired' | 'expiresSoon';

export function localDay(): string {
  return DateTime.now().toISODate();
}

export function expiryWarning(expirationDate: string | null, today: string): ExpiryWarning | null {
  if (expirationDate === null) return null;
  if (expirationDate < today) return 'expired';
  const { days } = DateTime.fromISO(expirationDate).diff(DateTime.fromISO(today), 'days');
  return days <= SOON_DAYS ? 'expiresSoon' : null;
}
