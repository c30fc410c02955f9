import { storageFaultOf } from '@/core/storageFault';
import { useExportScopes } from '@/hooks/exportScopes';
import { commonText, storageFaultText } from '@/i18n/common';
import { exportText } from '@/i18n/export';
import { Page } from '@/ui/components/Page';
import { PageMessage, PageSpinner } from '@/ui/components/PageMessage';

import { ExportForm } from './ExportForm';

function ExportContent() {
  const { scopes, search, error, retry } = useExportScopes();
  if (scopes) return <ExportForm scopes={scopes} search={search} />;
  if (!error) return <PageSpinner />;

  return (
    <PageMessage
      icon="alert-circle-outline"
      tone="danger"
      title={exportText.cannotRead}
      body={storageFaultText[storageFaultOf(error)]}
      action={{ label: commonText.retry, onPress: retry }}
    />
  );
}

export function ExportScreen() {
  return (
    <Page title={exportText.title} exit="close">
      <ExportContent />
    </Page>
  );
}
