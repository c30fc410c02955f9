import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatDay } from '@/core/dateDisplay';
import type { DateFormat } from '@/core/expiry';
import { countToCheck, hasRecord, type ListedScan } from '@/core/listedScan';
import type { Term } from '@/core/search/terms';
import { commonText } from '@/i18n/common';
import { scansText } from '@/i18n/scans';
import { Badge } from '@/ui/components/Badge';
import { ExpiryBadge, StatusBadge } from '@/ui/components/ScanBadges';
import { Code, MutedText } from '@/ui/components/Typography';
import { space, useColors } from '@/ui/theme';

import { MatchExcerpt } from './MatchExcerpt';
import { UnreadNote } from './UnreadNote';

const text = scansText.row;

interface Props {
  scan: ListedScan;
  terms: Term[];
  dateFormat: DateFormat;
}

function Title({ scan }: Pick<Props, 'scan'>) {
  const title = scan.reagentName ?? (scan.catalogNumber && <Code>{scan.catalogNumber}</Code>);
  if (!title) {
    return (
      <MutedText variant="bodyLarge">
        {hasRecord(scan) ? text.unnamed : commonText.notRead}
      </MutedText>
    );
  }
  return (
    <Text variant="titleMedium" numberOfLines={2}>
      {title}
    </Text>
  );
}

export function ScanSummary({ scan, terms, dateFormat }: Props) {
  const { lotNumber, expirationDate } = scan;
  const colors = useColors();
  const lotInDoubt = lotNumber !== null && scan.uncertainFields.includes('lotNumber');
  const doubts = countToCheck(scan);

  return (
    <View style={styles.summary}>
      <Title scan={scan} />
      {hasRecord(scan) ? (
        <View style={styles.facts}>
          <MutedText style={[styles.lot, lotInDoubt && { color: colors.warning }]}>
            {lotNumber ? (
              <>
                {text.lot} <Code>{lotNumber}</Code>
              </>
            ) : (
              text.noLot
            )}
          </MutedText>
          {!!expirationDate && (
            <MutedText>{text.expiry(formatDay(expirationDate, dateFormat))}</MutedText>
          )}
        </View>
      ) : (
        <UnreadNote scan={scan} />
      )}
      {terms.length > 0 && <MatchExcerpt scan={scan} terms={terms} />}
      <View style={styles.badges}>
        <StatusBadge status={scan.status} />
        <ExpiryBadge date={expirationDate} />
        {doubts > 0 && <Badge tone="warning" label={commonText.toCheck(doubts)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  lot: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
