import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/src/context/RuntimeContext';
import { useSnapshot } from '@/src/context/SnapshotContext';
import { useMeasuredSize } from '@/src/hooks/useMeasuredSize';
import type { Size } from '@/src/lib/digitMetrics';
import { getLitTickCount } from '@/src/lib/reading';
import type { TimerSource } from '@/src/lib/timerSource';
import { COLORS } from '@/src/theme/colors';

const MIN_DIAMETER = 200;
const TICK_INDICES = Array.from({ length: 60 }, (_, index) => index);

type RingSource = Exclude<TimerSource, 'countdown'>;

interface SecondsRingProps {
  source: RingSource;
  /** Renders the centre. digitsBox is the space that digits may fill there. */
  children(digitsBox: Size): ReactNode;
}

/** Fills its parent with the largest ring that fits. Below MIN_DIAMETER it omits the ring. */
export function SecondsRing({ source, children }: SecondsRingProps): ReactElement {
  const [{ width, height }, onLayout] = useMeasuredSize();
  const diameter = Math.min(width, height);
  const hasRing = diameter >= MIN_DIAMETER;
  const digitsBox = hasRing
    ? { width: diameter * 0.78, height: diameter * 0.2 }
    : { width: width * 0.96, height: height * 0.5 };

  return (
    <View style={styles.area} onLayout={onLayout}>
      {hasRing && (
        <View aria-hidden style={[styles.ring, { width: diameter, height: diameter }]}>
          <Ticks source={source} diameter={diameter} />
        </View>
      )}
      {children(digitsBox)}
    </View>
  );
}

function Ticks({ source, diameter }: { source: RingSource; diameter: number }): ReactNode {
  const litTickCount = useSnapshot((snapshot) => getLitTickCount(snapshot, source));
  const accent = useAccent();
  return TICK_INDICES.map((index) => (
    <Tick
      key={index}
      index={index}
      diameter={diameter}
      color={index < litTickCount ? accent.color : COLORS.track}
    />
  ));
}

const Tick = memo(function Tick({
  index,
  diameter,
  color,
}: {
  index: number;
  diameter: number;
  color: string;
}): ReactElement {
  const isMajor = index % 5 === 0;
  const width = diameter * (isMajor ? 0.012 : 0.009);
  const height = diameter * (isMajor ? 0.06 : 0.034);
  return (
    <View
      style={{
        position: 'absolute',
        width,
        height,
        borderRadius: width / 2,
        backgroundColor: color,
        transform: [{ rotate: `${index * 6}deg` }, { translateY: (height - diameter) / 2 }],
      }}
    />
  );
});

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
