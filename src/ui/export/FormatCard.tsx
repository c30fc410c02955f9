import { CSV_DESTINATIONS, EXPORT_FORMATS, type ExportOptions } from '@/core/exportJob';
import { exportText } from '@/i18n/export';
import { Card } from '@/ui/components/Card';
import { Notice } from '@/ui/components/Notice';
import { RadioList } from '@/ui/components/OptionRows';
import { Segmented } from '@/ui/components/Segmented';
import { MutedText } from '@/ui/components/Typography';

interface Props {
  options: ExportOptions;
  fragileCodes: string[];
  onChange(changed: Partial<ExportOptions>): void;
}

function CsvChoices({ options, fragileCodes, onChange }: Props) {
  const text = exportText.csv;
  const [example] = fragileCodes;

  return (
    <>
      <RadioList
        label={text.destination}
        options={CSV_DESTINATIONS.map((value) => ({ value, ...text.destinations[value] }))}
        value={options.csvDestination}
        onChange={(csvDestination) => onChange({ csvDestination })}
      />
      {options.csvDestination === 'spreadsheet' && example !== undefined && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title={text.fragileTitle(fragileCodes.length)}
          body={text.fragileBody(example)}
          action={{ label: text.useXlsx, onPress: () => onChange({ format: 'xlsx' }) }}
        />
      )}
    </>
  );
}

export function FormatCard(props: Props) {
  const text = exportText.format;
  const { format } = props.options;

  return (
    <Card title={text.title}>
      <Segmented
        label={text.title}
        values={EXPORT_FORMATS}
        names={text.names}
        value={format}
        onChange={(chosen) => props.onChange({ format: chosen })}
      />
      {format === 'csv' ? (
        <CsvChoices {...props} />
      ) : (
        <MutedText variant="bodySmall">{text.hints[format]}</MutedText>
      )}
    </Card>
  );
}
