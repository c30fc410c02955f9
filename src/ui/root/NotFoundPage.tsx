import { router } from 'expo-router';

import { rootText } from '@/i18n/root';
import { Page } from '@/ui/components/Page';
import { PageMessage } from '@/ui/components/PageMessage';

export function NotFoundPage() {
  const { title, body, action } = rootText.notFound;
  return (
    <Page title={rootText.appName}>
      <PageMessage
        icon="link-variant-off"
        title={title}
        body={body}
        action={{ label: action, kind: 'primary', onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
