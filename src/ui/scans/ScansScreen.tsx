import { useScanList } from '@/hooks/scanList';
import { useSearch } from '@/hooks/search';
import { endSelection, setTicked, useSelectedIds, useTicks } from '@/hooks/selection';
import { commonText } from '@/i18n/common';
import { scansText, selectionText } from '@/i18n/scans';
import { ActionBar } from '@/ui/components/ActionBar';
import { ActionButton } from '@/ui/components/ActionButton';
import { Page } from '@/ui/components/Page';
import { PageMessage } from '@/ui/components/PageMessage';
import { pageStyles } from '@/ui/components/PageScroll';
import { ListOutcome } from '@/ui/search/ListOutcome';
import { SearchHeader } from '@/ui/search/SearchHeader';

import { exportAction, newScanAction } from './actions';
import { ConnectionBanner } from './ConnectionBanner';
import { ScanCards } from './ScanCards';
import { SelectAll } from './SelectAll';
import { SelectionBar } from './SelectionBar';

export function ScansScreen() {
  const list = useScanList(useSearch());
  const selecting = useTicks() !== null;
  const selectedIds = useSelectedIds();

  const tools = (
    <>
      <ActionButton
        kind="link"
        label={selectionText.select}
        disabled={!list.scans?.length}
        onPress={() => setTicked([], true)}
      />
      <ActionButton kind="link" {...exportAction} />
    </>
  );

  return (
    <Page
      title={selecting ? selectionText.title(selectedIds.length) : commonText.tabs.scans}
      exit={selecting ? 'close' : undefined}
      onExit={endSelection}
      tools={selecting ? <SelectAll search={list.answered} /> : tools}
    >
      <SearchHeader list={list} style={pageStyles.column} />
      <ConnectionBanner searching={!!list.answered} />
      <ListOutcome list={list} empty={<PageMessage icon="flask-outline" {...scansText.empty} />}>
        <ScanCards list={list} />
      </ListOutcome>
      {selecting ? (
        <SelectionBar ids={selectedIds} search={list.answered} />
      ) : (
        <ActionBar aboveTabs actions={[newScanAction]} />
      )}
    </Page>
  );
}
