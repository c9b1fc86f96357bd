import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getLayout, type Layout, MAX_TEXT_SCALE } from '@/src/lib/layout';
import { clamp } from '@/src/lib/math';
import { SIZES, type Sizes } from '@/src/theme/sizes';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

type LayoutValue = Layout & Sizes;

const [LayoutContext, useLayout] = createRequiredContext<LayoutValue>('LayoutContext');
export { useLayout };

export function LayoutProvider({ children }: PropsWithChildren): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const fontScale = useServices().useFontScale();
  const width = frame.width - insets.left - insets.right;
  const height = frame.height - insets.top - insets.bottom;
  const value = useMemo(() => {
    const layout = getLayout({ width, height }, fontScale);
    return { ...layout, ...SIZES[layout.density] };
  }, [width, height, fontScale]);
  return <LayoutContext value={value}>{children}</LayoutContext>;
}

/** Lifts the pages' limit on the text scale, for content that wraps or scrolls. */
export function FullTextScale({ children }: PropsWithChildren): ReactElement {
  const layout = useLayout();
  const textScale = clamp(useServices().useFontScale(), layout.textScale, MAX_TEXT_SCALE);
  const value = useMemo(() => ({ ...layout, textScale }), [layout, textScale]);
  return <LayoutContext value={value}>{children}</LayoutContext>;
}
