import { useExportScopes } from '@/hooks/exportScopes';
import { exportText } from '@/i18n/export';
import { Page } from '@/ui/components/Page';
import { LoadFailure, PageSpinner } from '@/ui/components/PageMessage';

import { ExportForm } from './ExportForm';

function ExportContent() {
  const { scopes, search, error, retry } = useExportScopes();
  if (scopes) return <ExportForm scopes={scopes} search={search} />;
  if (!error) return <PageSpinner />;
  return <LoadFailure title={exportText.cannotRead} error={error} onRetry={retry} />;
}

export function ExportScreen() {
  return (
    <Page title={exportText.title} exit="close">
      <ExportContent />
    </Page>
  );
}
