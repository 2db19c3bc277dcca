import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { formatPickedDate, getNativePickerProps } from './pickerValue';

// The library's component resets the open dialog whenever a callback prop changes identity.
export function DateTimePicker({ mode, value, uses24HourClock, onChange, onClose }) {
  const closePicker = useEffectEvent(() => onClose());
  const confirmDate = useEffectEvent((date) => {
    onChange(formatPickedDate(mode, date));
    onClose();
  });
  const getDialogProps = useEffectEvent(() => ({
    ...getNativePickerProps(mode, value),
    is24Hour: uses24HourClock,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogProps(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
