import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@/i18n/common';
import { corner, space, TOUCH_SIZE, useColors } from '@/ui/theme';

import type { Action } from './ActionButton';
import { IconAction } from './IconAction';

/** A header's menu. Paper's own Menu lets Android's back button leave the screen under it. */
export function OverflowMenu({ actions }: { actions: Action[] }) {
  const colors = useColors();
  const { top, right } = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const surface = { top, right, backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <>
      <IconAction icon="dots-vertical" label={commonText.more} onPress={() => setOpen(true)} />
      <Modal visible={open} transparent aria-label={commonText.more} onRequestClose={close}>
        <Pressable
          role="button"
          aria-label={commonText.close}
          onPress={close}
          style={StyleSheet.absoluteFill}
        />
        <View role="menu" style={[styles.menu, surface]}>
          {actions.map(({ label, icon, disabled, onPress }) => (
            <Menu.Item
              key={label}
              title={label}
              leadingIcon={icon}
              disabled={disabled}
              onPress={() => {
                close();
                onPress();
              }}
            />
          ))}
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    marginTop: TOUCH_SIZE + space.xs,
    marginRight: space.sm,
    paddingVertical: space.sm,
    borderRadius: corner.control,
    borderWidth: 1,
  },
});
