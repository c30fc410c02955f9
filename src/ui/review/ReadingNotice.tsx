import { photoShortfall } from '@/core/photoRules';
import type { ScanRecord } from '@/core/scan';
import { awaitsExtraction } from '@/core/status';
import { useExtraction, useExtractionBlock } from '@/hooks/extraction';
import { commonText } from '@/i18n/common';
import { newScanText } from '@/i18n/newScan';
import { reviewText } from '@/i18n/review';
import { Notice } from '@/ui/components/Notice';
import { changePhotosAction } from '@/ui/newScan/changePhotosAction';

interface Props {
  record: ScanRecord;
  shownReadingId: string | undefined;
}

/** Where reading the label stands. It runs beside the form, so that edits are never set aside. */
export function ReadingNotice({ record, shownReadingId }: Props) {
  const { running, failure, start, cancel } = useExtraction(record.id);
  const block = useExtractionBlock();
  const retry = block ? undefined : { label: commonText.retry, onPress: start };

  if (running) {
    const action = { label: commonText.cancel, onPress: cancel };
    return <Notice tone="accent" icon="line-scan" title={reviewText.reading} action={action} />;
  }
  const problem = failure ?? record.errorMessage;
  if (problem) {
    const body = record.status === 'failed' ? reviewText.typeInstead : reviewText.unchanged;
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={problem}
        body={body}
        action={retry}
      />
    );
  }
  if (awaitsExtraction(record.status)) {
    const mend = changePhotosAction(record.id);
    return (
      <Notice
        tone="neutral"
        icon="text-box-edit-outline"
        title={block ? newScanText.blocks[block].title : commonText.notRead}
        body={reviewText.typeInstead}
        action={photoShortfall(record.mode, record.images.length) === 0 ? retry : mend}
      />
    );
  }
  if (shownReadingId === record.review.readingId) return null;
  return <Notice tone="accent" icon="line-scan" title={reviewText.newReading} />;
}
