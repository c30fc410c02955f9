import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { commonText } from '@/i18n/common';
import { Icon } from '@/ui/components/Icon';
import { corner, READABLE_WIDTH, space, useColors } from '@/ui/theme';

export const TABS = [
  { route: 'index', label: commonText.tabs.scans, icon: 'flask-outline', selectedIcon: 'flask' },
  { route: 'table', label: commonText.tabs.table, icon: 'table', selectedIcon: 'table' },
  { route: 'settings', label: commonText.tabs.settings, icon: 'cog-outline', selectedIcon: 'cog' },
] as const;

/** Unlike the navigator's own bar, this one grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const frame = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <View style={[styles.bar, frame, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon, selectedIcon }) => {
          const selected = state.routes[state.index]?.name === route;
          const color = selected ? colors.primary : colors.onSurfaceVariant;
          return (
            <TouchableRipple
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              borderless
              style={styles.tab}
            >
              <>
                <Icon name={selected ? selectedIcon : icon} color={color} size={24} />
                <Text variant="labelMedium" maxFontSizeMultiplier={2} style={{ color }}>
                  {label}
                </Text>
              </>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: READABLE_WIDTH },
  tab: { flex: 1, alignItems: 'center', paddingVertical: space.sm, borderRadius: corner.control },
});
