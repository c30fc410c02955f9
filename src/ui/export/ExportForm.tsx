import { useMemo, useState } from 'react';

import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '@/core/exportJob';
import { narrowestScope, summarizeExport, type ScansByScope } from '@/core/exportSummary';
import { exportText } from '@/i18n/export';
import { Card } from '@/ui/components/Card';
import { SwitchRow } from '@/ui/components/OptionRows';
import { PageScroll } from '@/ui/components/PageScroll';

import { FormatCard } from './FormatCard';
import { GenerateBar } from './GenerateBar';
import { ScopeCard } from './ScopeCard';

export function ExportForm({ scopes, search }: { scopes: ScansByScope; search: string }) {
  const [scope, setScope] = useState(() => narrowestScope(scopes));
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const scans = scopes[scope] ?? scopes.all;
  const summary = useMemo(() => summarizeExport(scans), [scans]);
  const change = (changed: Partial<ExportOptions>) => setOptions({ ...options, ...changed });

  return (
    <>
      <PageScroll>
        <ScopeCard
          scopes={scopes}
          search={search}
          value={scope}
          summary={summary}
          onChange={setScope}
        />
        <FormatCard options={options} fragileCodes={summary.fragileCodes} onChange={change} />
        <Card title={exportText.contents.title}>
          <SwitchRow
            {...exportText.contents.rawText}
            value={options.includeRaw}
            onChange={(includeRaw) => change({ includeRaw })}
          />
          <SwitchRow
            {...exportText.contents.metadata}
            value={options.includeMetadata}
            onChange={(includeMetadata) => change({ includeMetadata })}
          />
        </Card>
      </PageScroll>
      <GenerateBar scans={scans} options={options} />
    </>
  );
}
