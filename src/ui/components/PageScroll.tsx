import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { READABLE_WIDTH, space } from '@/ui/theme';

// Leaves room for the action bar, and for the hint or error under the focused field.
const KEYBOARD_CLEARANCE = 140;

/** A page's scrolling content, centred at a readable width and kept clear of the keyboard. */
export function PageScroll(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[pageStyles.column, props.contentContainerStyle]}
    />
  );
}

export const pageStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    padding: space.lg,
    gap: space.lg,
  },
});
