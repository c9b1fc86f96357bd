import { useMemo } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

import { type SwipeTrack, usePager } from '@/src/context/PagerContext';
import { clamp } from '@/src/lib/math';
import { PAGE_NAMES, RUN_TIMER_IDS, type RunTimerId } from '@/src/lib/records';

import { type SwipeOptions, useSwipeGesture } from './useSwipeGesture';

const RUN_PAGE_INDEX = PAGE_NAMES.indexOf('run');
const LAST_CARD_INDEX = RUN_TIMER_IDS.length - 1;

/** Moves between the cards A and B, and passes any movement beyond them to the pages. */
export function useRunCardSwipe(id: RunTimerId, cardTrack: SwipeTrack): PanGesture {
  const { pageTrack, pageSwipe } = usePager();

  const options = useMemo<SwipeOptions>(
    () => ({
      testId: `run-swipe-${id}`,
      blockedSwipe: pageSwipe,
      track: cardTrack,
      onMove: (position) => {
        'worklet';
        const cardPosition = clamp(position, 0, LAST_CARD_INDEX);
        cardTrack.position.set(cardPosition);
        pageTrack.position.set(RUN_PAGE_INDEX + (position - cardPosition));
      },
      onRelease: (step) => {
        'worklet';
        const index = cardTrack.targetIndex.get() + step;
        const cardIndex = clamp(index, 0, LAST_CARD_INDEX);
        cardTrack.selectIndex(cardIndex);
        pageTrack.selectIndex(pageTrack.targetIndex.get() + index - cardIndex);
      },
    }),
    [id, cardTrack, pageTrack, pageSwipe],
  );
  return useSwipeGesture(options);
}
