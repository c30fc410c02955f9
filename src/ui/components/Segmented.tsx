import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { space, TOUCH_SIZE, useColors } from '@/ui/theme';

interface Props<Value extends string> {
  label: string;
  values: readonly Value[];
  names: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** Paper's SegmentedButtons does not tell a screen reader which segment is chosen. */
export function Segmented<Value extends string>(props: Props<Value>) {
  const colors = useColors();
  const track = { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant };

  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.track, track]}>
      {props.values.map((value) => {
        const chosen = value === props.value;
        return (
          <TouchableRipple
            key={value}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(value)}
            borderless
            style={[styles.segment, chosen && { backgroundColor: colors.primary }]}
          >
            <Text
              variant="labelLarge"
              style={{ color: chosen ? colors.onPrimary : colors.onSurface }}
            >
              {props.names[value]}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const INSET = 2;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: INSET,
    borderRadius: TOUCH_SIZE / 2 + INSET,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: TOUCH_SIZE / 2,
  },
});
