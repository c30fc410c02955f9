import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, space, useColors } from '@/ui/theme';

import { ActionRow } from './ActionBar';
import type { Action } from './ActionButton';
import { MutedText } from './Typography';

const WIDEST = 440;

interface Props {
  title: string;
  body?: string;
  actions: Action[];
  onDismiss(): void;
  children?: ReactNode;
}

/**
 * Shown for as long as it is mounted, above the keyboard. Give a text box in it a `defaultValue`:
 * a `value` would reach it through the portal one render late, and make the caret jump.
 */
export function AppDialog({ title, body, actions, onDismiss, children }: Props) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const frame = {
    width: Math.min(WIDEST, width - space.xxl),
    maxHeight: height - keyboard - top - bottom - space.xxl,
    marginTop: 0,
    marginBottom: keyboard,
    borderColor: colors.outlineVariant,
  };

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, frame]}>
        <View role="dialog" aria-modal aria-label={title} style={styles.sheet}>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <Text role="heading" aria-level={2} variant="titleLarge">
              {title}
            </Text>
            {!!body && <MutedText>{body}</MutedText>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <ActionRow actions={actions} />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, borderRadius: corner.card, borderWidth: 1 },
  sheet: { flexShrink: 1, marginTop: 0 },
  content: { padding: space.lg, gap: space.md },
  actions: { padding: space.lg, paddingTop: space.xs },
});
