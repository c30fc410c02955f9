import { StyleSheet, Text } from 'react-native';

import { matchingLine } from '@/core/search/matchingLine';
import type { Searched, Term } from '@/core/search/terms';
import { MutedText } from '@/ui/components/Typography';
import { typeface, useTone } from '@/ui/theme';

export function MatchExcerpt({ scan, terms }: { scan: Searched; terms: Term[] }) {
  const { ink, fill } = useTone('accent');
  const line = matchingLine(scan, terms);
  if (!line) return null;

  return (
    <MutedText variant="bodySmall" numberOfLines={2} style={styles.line}>
      {line.before}
      <Text style={{ color: ink, backgroundColor: fill }}>{line.match}</Text>
      {line.after}
    </MutedText>
  );
}

const styles = StyleSheet.create({ line: { fontFamily: typeface.mono, marginVertical: 2 } });
