import { useState, type ComponentProps } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { space, TOUCH_SIZE } from '@/ui/theme';

import { TextBox } from './TextBox';
import { Code } from './Typography';

const LINE_HEIGHT = 22;

type Props = ComponentProps<typeof TextBox> & { style?: ViewStyle };

/** A box for one line of text that grows to show all of it. An unseen copy gives the height. */
export function WrappingTextBox({ style, contentStyle, ...props }: Props) {
  const [height, setHeight] = useState(TOUCH_SIZE);
  const withCaret = `${props.value}|`;
  return (
    <View style={style}>
      <Text
        aria-hidden
        variant="bodyLarge"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.text, styles.copy, contentStyle]}
      >
        {props.code ? <Code>{withCaret}</Code> : withCaret}
      </Text>
      <TextBox
        {...props}
        multiline
        blurOnSubmit
        scrollEnabled={false}
        onChangeText={(text) => props.onChangeText?.(text.replace(/[\r\n]+/g, ' '))}
        contentStyle={[styles.text, contentStyle, { height }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    lineHeight: LINE_HEIGHT,
    paddingHorizontal: space.lg,
    paddingTop: (TOUCH_SIZE - LINE_HEIGHT) / 2,
    paddingBottom: (TOUCH_SIZE - LINE_HEIGHT) / 2,
  },
  copy: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
