import { router, useLocalSearchParams } from 'expo-router';

import { useRecordToReview } from '@/hooks/review';
import { reviewText } from '@/i18n/review';
import { Page } from '@/ui/components/Page';
import { LoadFailure, PageMessage, PageSpinner } from '@/ui/components/PageMessage';

import { RecordPage } from './RecordPage';

export function ReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, isPending, refetch } = useRecordToReview(id);
  if (data?.record) return <RecordPage key={id} {...data} record={data.record} />;

  return (
    <Page title={reviewText.title} exit="back">
      {isPending && <PageSpinner />}
      {error && <LoadFailure title={reviewText.loadFailed} error={error} onRetry={refetch} />}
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
