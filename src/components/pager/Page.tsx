import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/common/AppText';
import { Icon } from '@/src/components/common/Icon';
import { SummaryText } from '@/src/components/common/SummaryText';
import { TapTarget } from '@/src/components/common/TapTarget';
import { useLayout } from '@/src/context/LayoutContext';
import { useActions } from '@/src/context/RuntimeContext';
import { SnapshotProvider } from '@/src/context/SnapshotContext';
import type { PageName } from '@/src/lib/records';
import type { TimerSource } from '@/src/lib/timerSource';
import { COLORS } from '@/src/theme/colors';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '@/src/theme/sizes';

import { PAGE_TITLES } from './pageTitles';

/** Height over width. It keeps two columns from stretching down a tablet in portrait. */
const MAX_CONTENT_ASPECT_RATIO = 0.9;

interface PageProps {
  name: PageName;
  /** What the page displays, the clock in its header included. */
  sources: readonly TimerSource[];
  children: ReactNode;
}

/** The header of a page, and the space for its content above the page dots. */
export function Page({ name, sources, children }: PageProps): ReactElement {
  const actions = useActions();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const { headerHeight, isSideBySide } = useLayout();

  return (
    <SnapshotProvider sources={sources}>
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingBottom: insets.bottom + MIN_TOUCH_SIZE },
        ]}
      >
        <PageMargins style={[styles.header, { height: headerHeight }]}>
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {PAGE_TITLES[name]}
          </AppText>
          {name !== 'tod' && (
            <AppText variant="body" color={COLORS.secondaryText} style={styles.clock}>
              <SummaryText source="tod" />
            </AppText>
          )}
          <TapTarget
            aria-label="Settings"
            onPress={() => actions.setOpenSheet('settings')}
            style={styles.gear}
          >
            <Icon name="settings-sharp" size={22} color={COLORS.text} />
          </TapTarget>
        </PageMargins>
        <View style={styles.content}>
          <View
            style={[styles.fill, isSideBySide && { maxHeight: width * MAX_CONTENT_ASPECT_RATIO }]}
          >
            {children}
          </View>
        </View>
      </View>
    </SnapshotProvider>
  );
}

/** Separate from Page, so that the run cards can slide across the full width. */
export function PageMargins({ style, ...props }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const margins = {
    marginLeft: insets.left + PAGE_MARGIN,
    marginRight: insets.right + PAGE_MARGIN,
  };
  return <View style={[margins, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, justifyContent: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1, marginLeft: 4 },
  clock: { fontVariant: ['tabular-nums'] },
  gear: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: COLORS.control,
  },
});
