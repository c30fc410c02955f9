import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, useColors } from '@/ui/theme';

import { ActionButton, type Action } from './ActionButton';
import { pageStyles } from './PageScroll';
import { MutedText } from './Typography';

interface Props {
  actions: Action[];
  /** Says why an action is disabled, or what it will do. */
  hint?: string;
  /** On a tab, the tab bar already clears the home indicator. */
  aboveTabs?: boolean;
  /** Shown over the buttons, where it cannot be scrolled out of sight. */
  children?: ReactNode;
}

export function ActionBar({ actions, hint, aboveTabs, children }: Props) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      enabled={!aboveTabs}
      offset={{ opened: bottom }}
      style={{
        backgroundColor: colors.surface,
        borderColor: colors.outlineVariant,
        borderTopWidth: 1,
        paddingBottom: aboveTabs ? 0 : bottom,
      }}
    >
      <View style={[pageStyles.column, styles.content]}>
        {children}
        {!!hint && (
          <MutedText aria-live="polite" style={styles.hint}>
            {hint}
          </MutedText>
        )}
        <ActionRow actions={actions} />
      </View>
    </KeyboardStickyView>
  );
}

/** Buttons that share a row, and stack when their labels need the room. */
export function ActionRow({ actions }: { actions: Action[] }) {
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <ActionButton key={action.label} {...action} style={styles.action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.md, gap: space.sm },
  hint: { textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm },
  action: { flexGrow: 1 },
});
