import { formatMoment } from '@/core/dateDisplay';
import { useSettings } from '@/hooks/settings';
import { photoText } from '@/i18n/photos';
import { Notice } from '@/ui/components/Notice';

export function PhotosRemovedNotice({ removedAt }: { removedAt: string }) {
  const { dateFormat } = useSettings();
  const body = photoText.removedBody(formatMoment(removedAt, dateFormat));
  return <Notice tone="neutral" icon="image-off-outline" title={photoText.removed} body={body} />;
}
