import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { ignoreRejection } from './ignoreRejection';
import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './pickerDate';
import type { TimePickerProps } from './services';

/**
 * Android's wheel exists only as a dialog, which reports its value when Set is pressed. It is
 * opened imperatively, because the component form resets the wheel on every render.
 */
export function AndroidTimePicker({ value, clockFormat, onSet, onCancel }: TimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      display: 'spinner',
      is24Hour: clockFormat === '24h',
      timeZoneName: PICKER_TIME_ZONE,
      value: toPickerDate(value),
      positiveButton: { label: 'Set' },
      negativeButton: { label: 'Cancel' },
      onValueChange: (_event, date) => onSet(fromPickerDate(date)),
      onDismiss: onCancel,
      onError: () => onCancel(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => ignoreRejection(DateTimePickerAndroid.dismiss('time'));
  }, []);

  return null;
}
