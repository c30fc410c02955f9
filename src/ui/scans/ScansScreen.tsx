import { router } from 'expo-router';

import { useScanList } from '@/hooks/scanList';
import { setSearch, useSearch } from '@/hooks/search';
import { endSelection, setTicked, useSelectedIds, useTicks } from '@/hooks/selection';
import { commonText } from '@/i18n/common';
import { scansText, selectionText } from '@/i18n/scans';
import { ActionBar } from '@/ui/components/ActionBar';
import { ActionButton, type Action } from '@/ui/components/ActionButton';
import { Page } from '@/ui/components/Page';
import { PageMessage } from '@/ui/components/PageMessage';
import { pageStyles } from '@/ui/components/PageScroll';
import { ListOutcome } from '@/ui/search/ListOutcome';
import { SearchHeader } from '@/ui/search/SearchHeader';

import { ConnectionBanner } from './ConnectionBanner';
import { exportAction } from './exportAction';
import { ScanCards } from './ScanCards';
import { SelectAll } from './SelectAll';
import { SelectionBar } from './SelectionBar';

const newScan: Action = {
  label: scansText.newScan,
  icon: 'camera-outline',
  onPress() {
    // An old search would hide the scan that is about to be made.
    setSearch('');
    router.navigate('/new');
  },
};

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
      <ConnectionBanner />
      <ListOutcome list={list} empty={<PageMessage icon="flask-outline" {...scansText.empty} />}>
        <ScanCards list={list} />
      </ListOutcome>
      {selecting ? (
        <SelectionBar ids={selectedIds} search={list.answered} />
      ) : (
        <ActionBar aboveTabs actions={[newScan]} />
      )}
    </Page>
  );
}
