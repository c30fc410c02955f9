import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/core/photoFrame';

/** A view's size once it has one, and the `onLayout` that measures it. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size>();
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };
  return [size, measure] as const;
}
