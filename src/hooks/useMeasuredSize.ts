import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/src/lib/digitMetrics';

/** Returns a view's size, 0 × 0 before its first layout, and the view's onLayout handler. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [size, (event) => setSize(event.nativeEvent.layout)];
}
