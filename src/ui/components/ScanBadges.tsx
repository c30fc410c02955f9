import { expiryWarning } from '@/core/shelfLife';
import type { ScanStatus } from '@/core/status';
import { useToday } from '@/hooks/today';
import { expiryWarningNames, statusNames } from '@/i18n/common';
import type { Tone } from '@/ui/theme';

import { Badge } from './Badge';

const STATUS_TONES: Record<ScanStatus, Tone> = {
  draft: 'neutral',
  processing: 'accent',
  extracted: 'accent',
  confirmed: 'success',
  failed: 'danger',
};

export function StatusBadge({ status }: { status: ScanStatus }) {
  return <Badge label={statusNames[status]} tone={STATUS_TONES[status]} />;
}

export function ExpiryBadge({ date }: { date: string | null }) {
  const warning = expiryWarning(date, useToday());
  if (!warning) return null;
  const tone = warning === 'expired' ? 'danger' : 'warning';
  return <Badge label={expiryWarningNames[warning]} tone={tone} />;
}
