import { StyleSheet, View } from 'react-native';

import { setSearch, useSearch } from '@/hooks/search';
import { searchText } from '@/i18n/search';
import { Icon } from '@/ui/components/Icon';
import { IconAction } from '@/ui/components/IconAction';
import { TextBox } from '@/ui/components/TextBox';
import { space, TOUCH_SIZE, useColors } from '@/ui/theme';

// Each word is a condition, and SQLite limits how many one statement may hold.
const LONGEST_SEARCH = 500;

export function SearchBox() {
  const colors = useColors();
  const search = useSearch();

  return (
    <View style={styles.frame}>
      <TextBox
        role="searchbox"
        label={searchText.label}
        placeholder={searchText.placeholder}
        enterKeyHint="search"
        maxLength={LONGEST_SEARCH}
        value={search}
        onChangeText={setSearch}
        contentStyle={{ paddingLeft: TOUCH_SIZE - space.xs, paddingRight: search ? TOUCH_SIZE : 0 }}
      />
      <View style={styles.lens}>
        <Icon name="magnify" color={colors.onSurfaceVariant} size={22} />
      </View>
      {!!search && (
        <View style={styles.clear}>
          <IconAction icon="close" label={searchText.clear} onPress={() => setSearch('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
