import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Pass `onLayout` to a view. `size` is `initialSize` until the first layout. */
export function useMeasuredSize(initialSize = { width: 0, height: 0 }) {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: layout.width, height: layout.height });
  }

  return { size, onLayout: handleLayout };
}
