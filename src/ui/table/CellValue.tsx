import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Column } from '@/core/columns';
import { formatDay, formatMoment } from '@/core/dateDisplay';
import type { DateFormat } from '@/core/expiry';
import { hasRecord, type ListedScan } from '@/core/listedScan';
import { commonText } from '@/i18n/common';
import { tableText } from '@/i18n/table';
import { ExpiryBadge, StatusBadge } from '@/ui/components/ScanBadges';
import { Code, MutedText } from '@/ui/components/Typography';

interface Props {
  scan: ListedScan;
  column: Column;
  dateFormat: DateFormat;
}

function textOf({ scan, column, dateFormat }: Props): string | null {
  const value = scan[column.key]?.toString();
  if (!value) return null;
  if (column.kind === 'day') return formatDay(value, dateFormat);
  return column.kind === 'moment' ? formatMoment(value, dateFormat) : value;
}

function standInText({ scan, column }: Props): string {
  if (column.key === 'reagentName' && !hasRecord(scan)) return commonText.notRead;
  // Quoted, so that an unresolved print is not read as a date in the chosen format.
  if (column.key === 'expirationDate' && scan.expirationRaw) {
    return tableText.asPrinted(scan.expirationRaw);
  }
  return tableText.blank;
}

export function CellValue(props: Props) {
  const { scan, column } = props;
  if (column.key === 'status') return <StatusBadge status={scan.status} />;

  const text = textOf(props);
  if (!text) return <MutedText style={styles.value}>{standInText(props)}</MutedText>;

  // Only prose is cut short: a part of a code would pass for the whole.
  const value = (
    <Text
      variant="bodyMedium"
      numberOfLines={column.kind === 'text' ? 2 : undefined}
      style={styles.value}
    >
      {column.kind === 'code' ? <Code>{text}</Code> : text}
    </Text>
  );
  if (column.key !== 'expirationDate') return value;
  return (
    <View style={styles.expiry}>
      {value}
      <ExpiryBadge date={scan.expirationDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
  expiry: { flexShrink: 1, alignItems: 'flex-start' },
});
