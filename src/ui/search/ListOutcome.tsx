import type { ReactNode } from 'react';

import type { ScanList } from '@/hooks/scanList';
import { setSearch } from '@/hooks/search';
import { searchText } from '@/i18n/search';
import { LoadFailure, PageMessage, PageSpinner } from '@/ui/components/PageMessage';

interface Props {
  list: ScanList;
  /** Shown when there are no scans at all. */
  empty: ReactNode;
  children: ReactNode;
}

/** Shows its children once the list has scans, and otherwise says why it has none. */
export function ListOutcome({ list, empty, children }: Props) {
  if (list.error) {
    return <LoadFailure title={searchText.notLoaded} error={list.error} onRetry={list.retry} />;
  }
  if (!list.scans) return <PageSpinner />;
  if (list.scans.length > 0) return children;
  if (!list.answered) return empty;

  const { title, body, action } = searchText.noMatch;
  return (
    <PageMessage
      icon="text-search"
      tone="neutral"
      title={title}
      body={body}
      action={{ label: action, onPress: () => setSearch('') }}
    />
  );
}
