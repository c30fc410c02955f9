import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { rawTextText } from '@/i18n/review';
import type { Action } from '@/ui/components/ActionButton';
import { useToast } from '@/ui/components/Toast';
import { corner, space, useColors } from '@/ui/theme';

export function useCopyAction(rawText: string): Action {
  const toast = useToast();
  async function copy() {
    const copied = await Clipboard.setStringAsync(rawText);
    toast(copied ? rawTextText.copied : rawTextText.copyFailed);
  }
  return { label: rawTextText.copy, icon: 'content-copy', onPress: copy };
}

export function RawTextPanel({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <View
      role="group"
      aria-label={rawTextText.title}
      style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: corner.control },
});
