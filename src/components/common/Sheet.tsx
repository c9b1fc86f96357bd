import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullTextScale } from '@/src/context/LayoutContext';
import { useActions } from '@/src/context/RuntimeContext';
import { useBackButton } from '@/src/hooks/useBackButton';
import { COLORS } from '@/src/theme/colors';
import { MAX_OVERLAY_WIDTH, PAGE_MARGIN, RADII } from '@/src/theme/sizes';

const ANIMATION_CONFIG = { duration: 240 };

interface SheetProps {
  /** A component, drawn in the area that drags the sheet. */
  Header(): ReactElement;
  /** False when the content has vertical gestures of its own. */
  isContentDraggable: boolean;
  /** A content offset to keep in view when the keyboard shortens the sheet. */
  focusedOffsetY?: number;
  children: ReactNode;
}

/** Opens when it mounts. Content closes it with useBottomSheet().close(). */
export function Sheet({
  Header,
  isContentDraggable,
  focusedOffsetY,
  children,
}: SheetProps): ReactElement {
  const actions = useActions();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);

  const renderHandle = useCallback(
    () => (
      <SheetHandle>
        <Header />
      </SheetHandle>
    ),
    [Header],
  );

  const scrollToFocus = useCallback(() => {
    if (focusedOffsetY !== undefined) {
      scrollViewRef.current?.scrollTo({ y: focusedOffsetY, animated: false });
    }
  }, [focusedOffsetY]);

  useEffect(scrollToFocus, [scrollToFocus]);

  return (
    <FullTextScale>
      <BottomSheet
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        enableContentPanningGesture={isContentDraggable}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        animationConfigs={ANIMATION_CONFIG}
        handleComponent={renderHandle}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        style={{ marginHorizontal: Math.max(0, (width - MAX_OVERLAY_WIDTH) / 2) }}
        onClose={() => actions.setOpenSheet(null)}
      >
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="always"
          onLayout={scrollToFocus}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + PAGE_MARGIN }]}
        >
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </FullTextScale>
  );
}

function SheetHandle({ children }: { children: ReactNode }): ReactElement {
  const { close } = useBottomSheet();
  useBackButton(close);
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close"
      accessibilityHint="Closes the sheet"
    />
  );
}

function SheetBackground(): ReactElement {
  return <View style={styles.background} />;
}

const styles = StyleSheet.create({
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.sheet,
  },
  handle: { paddingHorizontal: PAGE_MARGIN + 4, paddingTop: 10, gap: 8 },
  indicator: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: COLORS.inactiveMark,
  },
  content: { paddingHorizontal: PAGE_MARGIN + 4, paddingTop: 6, gap: 10 },
});
