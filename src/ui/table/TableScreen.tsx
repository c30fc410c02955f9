import { useIsFocused } from 'expo-router';

import { useScanList } from '@/hooks/scanList';
import { useSearch } from '@/hooks/search';
import { commonText } from '@/i18n/common';
import { tableText } from '@/i18n/table';
import { ActionButton } from '@/ui/components/ActionButton';
import { Page } from '@/ui/components/Page';
import { PageMessage } from '@/ui/components/PageMessage';
import { exportAction, newScanAction } from '@/ui/scans/actions';
import { ListOutcome } from '@/ui/search/ListOutcome';
import { SearchHeader } from '@/ui/search/SearchHeader';

import { Grid } from './Grid';

export function TableScreen() {
  const list = useScanList(useSearch());
  const inSight = useIsFocused();
  const empty = <PageMessage icon="table" {...tableText.empty} action={newScanAction} />;

  return (
    <Page title={commonText.tabs.table} tools={<ActionButton kind="link" {...exportAction} />}>
      <SearchHeader list={list} />
      <ListOutcome list={list} empty={empty}>
        <Grid list={list} inSight={inSight} />
      </ListOutcome>
    </Page>
  );
}
