import { router, useLocalSearchParams } from 'expo-router';

import { storageFaultOf } from '@/core/storageFault';
import { useRecordWithHistory } from '@/hooks/review';
import { commonText, storageFaultText } from '@/i18n/common';
import { reviewText } from '@/i18n/review';
import { Page } from '@/ui/components/Page';
import { PageMessage, PageSpinner } from '@/ui/components/PageMessage';

import { RecordPage } from './RecordPage';

export function ReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, isPending, refetch } = useRecordWithHistory(id);
  if (data?.record) return <RecordPage key={id} record={data.record} history={data.history} />;

  return (
    <Page title={reviewText.title} exit="back">
      {isPending && <PageSpinner />}
      {error && (
        <PageMessage
          icon="alert-circle-outline"
          tone="danger"
          title={reviewText.loadFailed}
          body={storageFaultText[storageFaultOf(error)]}
          action={{ label: commonText.retry, onPress: refetch }}
        />
      )}
      {data && !error && (
        <PageMessage
          icon="flask-empty-off-outline"
          title={reviewText.gone.title}
          body={reviewText.gone.body}
          action={{ label: reviewText.gone.action, onPress: () => router.dismissTo('/') }}
        />
      )}
    </Page>
  );
}
