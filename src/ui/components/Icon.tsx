import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorValue } from 'react-native';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  color?: ColorValue;
  size?: number;
}

/** Decorative: the control or text beside it carries the name. */
export function Icon({ name, color, size = 20 }: Props) {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
