import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { createRequiredContext } from './createRequiredContext';

/** A row of panels that follows a finger. Its functions are worklets. */
export interface SwipeTrack {
  /** The panel in view, fractional while the row moves. */
  position: SharedValue<number>;
  /** The panel that the row rests on or is springing to. */
  targetIndex: SharedValue<number>;
  isTouched: SharedValue<boolean>;
  /** Springs to `index`, limited to the row, and reports it as selected. */
  selectIndex(index: number): void;
}

export interface PagerValue {
  pageTrack: SwipeTrack;
  /** Gestures inside a page win over this one with blocksExternalGesture. */
  pageSwipe: PanGesture;
}

export const [PagerContext, usePager] = createRequiredContext<PagerValue>('PagerContext');
