import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@/i18n/common';
import { space, useColors } from '@/ui/theme';

import { IconAction } from './IconAction';

/** Goes back, or to Scans when the screen was opened by a link. */
export function leaveScreen() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title: string;
  /** The way out, left of the title. A tab has none. */
  exit?: 'back' | 'close';
  onExit?(): void;
  /** Controls right of the title. */
  tools?: ReactNode;
  children: ReactNode;
}

export function Page({ title, exit, onExit = leaveScreen, tools, children }: Props) {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const headerColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <View
      style={[
        styles.page,
        { backgroundColor: colors.background, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[styles.header, headerColors, { paddingTop: top + space.xs }]}>
        {exit && (
          <IconAction
            icon={exit === 'back' ? 'arrow-left' : 'close'}
            label={commonText[exit]}
            onPress={onExit}
          />
        )}
        <View style={[styles.title, !exit && styles.titleAlone]}>
          <Text role="heading" variant="titleLarge" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        </View>
        <View style={styles.tools}>{tools}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // With large text the tools take a row of their own, rather than squeeze the title away.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: space.xs,
    borderBottomWidth: 1,
  },
  tools: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  title: {
    flexGrow: 1,
    flexBasis: 108,
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  titleAlone: { paddingLeft: space.md },
});
