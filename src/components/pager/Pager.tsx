import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PagerContext, usePager } from '@/src/context/PagerContext';
import { usePageSwipe } from '@/src/hooks/usePageSwipe';
import { useSwipeTrack } from '@/src/hooks/useSwipeTrack';
import { PAGE_NAMES, type PageName } from '@/src/lib/records';

import { PageDots } from './PageDots';
import { SlidingPanel } from './SlidingPanel';

const PagerStateContext = createContext({ selectedIndex: 0, isMoving: false, isCovered: false });

interface PagerProps {
  selectedIndex: number;
  /** Fullscreen is open over the pages. */
  isCovered: boolean;
  /** Must keep its identity between renders. */
  onSelect(index: number): void;
  children: ReactNode;
}

/** Wraps the tab navigator's scenes, and turns them into pages that follow a finger. */
export function Pager({ selectedIndex, isCovered, onSelect, children }: PagerProps): ReactElement {
  const [pageTrack, isMoving] = useSwipeTrack(selectedIndex, PAGE_NAMES.length, onSelect);
  const pageSwipe = usePageSwipe(pageTrack, !isCovered);
  const pager = useMemo(() => ({ pageTrack, pageSwipe }), [pageTrack, pageSwipe]);

  return (
    <PagerContext value={pager}>
      <PagerStateContext value={{ selectedIndex, isMoving, isCovered }}>
        <GestureDetector gesture={pageSwipe}>
          <View collapsable={false} style={styles.pager}>
            {children}
            {!isCovered && <PageDots selectedIndex={selectedIndex} onSelect={onSelect} />}
          </View>
        </GestureDetector>
      </PagerStateContext>
    </PagerContext>
  );
}

/** Wraps one scene of the navigator. */
export function PagerPage({
  name,
  children,
}: {
  name: PageName;
  children: ReactNode;
}): ReactElement {
  const { pageTrack } = usePager();
  const { selectedIndex, isMoving, isCovered } = useContext(PagerStateContext);
  const index = PAGE_NAMES.indexOf(name);
  return (
    <SlidingPanel
      track={pageTrack}
      index={index}
      isSelected={index === selectedIndex && !isCovered}
      isTrackMoving={isMoving && !isCovered}
      style={[styles.page, isCovered && styles.covered]}
    >
      {children}
    </SlidingPanel>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  // Clipped, so that the off-screen run card is not drawn over the next page.
  page: { overflow: 'hidden' },
  // Not display: 'none', which would discard the sizes that the displays have measured.
  covered: { opacity: 0 },
});
