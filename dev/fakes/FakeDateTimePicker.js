import { TextInput } from 'react-native';

export const PICKER_LABEL_BY_MODE = { date: 'Date picker', time: 'Time picker' };

/** Changing the text picks that value and closes the picker, as Android's dialog does on OK. */
export function FakeDateTimePicker({ mode, value, onChange, onClose }) {
  function confirmValue(pickedValue) {
    onChange(pickedValue);
    onClose();
  }

  return (
    <TextInput aria-label={PICKER_LABEL_BY_MODE[mode]} value={value} onChangeText={confirmValue} />
  );
}
