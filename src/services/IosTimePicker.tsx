import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './pickerDate';
import type { TimePickerProps } from './services';

export function IosTimePicker({ value, clockFormat, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant="dark"
      // iOS ignores is24Hour and takes the hour cycle from the locale.
      locale={clockFormat === '24h' ? 'en_GB' : 'en_US'}
      timeZoneName={PICKER_TIME_ZONE}
      value={toPickerDate(value)}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
