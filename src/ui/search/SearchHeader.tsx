import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMatchCount, type ScanList } from '@/hooks/scanList';
import { searchText } from '@/i18n/search';
import { Eyebrow } from '@/ui/components/Typography';
import { space } from '@/ui/theme';

import { SearchBox } from './SearchBox';

interface Props {
  list: ScanList;
  style?: StyleProp<ViewStyle>;
}

export function SearchHeader({ list, style }: Props) {
  const filtered = !!list.answered && !!list.scans?.length;
  return (
    <View style={[style, styles.header]}>
      <SearchBox />
      {filtered && <MatchCount search={list.answered} />}
    </View>
  );
}

function MatchCount({ search }: { search: string }) {
  const count = useMatchCount(search);
  // The blank keeps the line's height, so that the results do not jump.
  return (
    <Eyebrow aria-live="polite">{count === undefined ? ' ' : searchText.found(count)}</Eyebrow>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg, paddingBottom: space.md, gap: space.md },
});
