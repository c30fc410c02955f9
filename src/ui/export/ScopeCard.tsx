import {
  EXPORT_SCOPES,
  type ExportScope,
  type ExportSummary,
  type ScansByScope,
} from '@/core/exportSummary';
import { exportText } from '@/i18n/export';
import { Card } from '@/ui/components/Card';
import { Notice } from '@/ui/components/Notice';
import { RadioList } from '@/ui/components/OptionRows';

const text = exportText.scope;

interface Props {
  scopes: ScansByScope;
  search: string;
  value: ExportScope;
  summary: ExportSummary;
  onChange(scope: ExportScope): void;
}

export function ScopeCard({ scopes, search, value, summary, onChange }: Props) {
  const { selected, filtered, all } = scopes;
  const hints = {
    selected: selected ? text.count(selected.length) : text.noSelection,
    filtered: filtered ? text.matching(filtered.length, search) : text.noSearch,
    all: text.count(all.length),
  };
  const options = EXPORT_SCOPES.map((scope) => ({
    value: scope,
    label: text.names[scope],
    hint: hints[scope],
    disabled: !scopes[scope],
  }));

  return (
    <Card title={text.title}>
      <RadioList label={text.title} options={options} value={value} onChange={onChange} />
      {summary.unconfirmed + summary.marked > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title={exportText.unsettled.title(summary)}
          body={exportText.unsettled.body}
        />
      )}
    </Card>
  );
}
