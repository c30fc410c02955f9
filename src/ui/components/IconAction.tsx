import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from 'react-native-paper';

import { overPhoto, TOUCH_SIZE, useColors } from '@/ui/theme';

import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
  /** White on a dark disc, to stand out on any photo. */
  onPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconAction({ icon, label, onPress, disabled, onPhoto, style }: Props) {
  const colors = useColors();
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={disabled}
      iconColor={onPhoto ? overPhoto.text : colors.onSurface}
      containerColor={onPhoto ? overPhoto.scrim : undefined}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2, margin: 0 },
});
