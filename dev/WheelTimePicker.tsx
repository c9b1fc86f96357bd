import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { padTwoDigits } from '@/src/lib/durationFormat';
import { formatTargetClock, parseTargetClock } from '@/src/lib/targetTime';
import type { TimePickerProps } from '@/src/services/services';
import { COLORS } from '@/src/theme/colors';
import { RADII } from '@/src/theme/sizes';

import { ROW_HEIGHT, Wheel } from './Wheel';

function createLabels(count: number, formatLabel: (index: number) => string): string[] {
  return Array.from({ length: count }, (_, index) => formatLabel(index));
}

const HOUR_LABELS = {
  '24h': createLabels(24, padTwoDigits),
  '12h': createLabels(12, (index) => String(index || 12)),
};
const MINUTE_LABELS = createLabels(60, padTwoDigits);
const PERIOD_LABELS = ['AM', 'PM'];

/** Stands in for the system's time picker, which has no browser version. */
export function WheelTimePicker({ value, clockFormat, onChange }: TimePickerProps): ReactElement {
  const { hours, minutes } = parseTargetClock(value);
  const hourLabels = HOUR_LABELS[clockFormat];
  const hourIndex = hours % hourLabels.length;
  const changeHours = (newHours: number): void =>
    onChange(formatTargetClock({ hours: newHours, minutes }));

  return (
    <View style={styles.picker}>
      <View style={styles.selection} />
      <Wheel
        name="Hour"
        labels={hourLabels}
        selectedIndex={hourIndex}
        onSelect={(index) => changeHours(hours - hourIndex + index)}
      />
      <Wheel
        name="Minute"
        labels={MINUTE_LABELS}
        selectedIndex={minutes}
        onSelect={(index) => onChange(formatTargetClock({ hours, minutes: index }))}
      />
      {clockFormat === '12h' && (
        <Wheel
          name="AM or PM"
          labels={PERIOD_LABELS}
          selectedIndex={Math.floor(hours / 12)}
          onSelect={(index) => changeHours(index * 12 + hourIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    borderRadius: RADII.small,
    backgroundColor: COLORS.control,
  },
});
