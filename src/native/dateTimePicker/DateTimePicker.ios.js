import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatPickedDate, getNativePickerProps } from './pickerValue';

const SHEET_MARGIN = 8;

export function DateTimePicker({
  mode,
  value,
  accentColor,
  backgroundColor,
  colorScheme,
  doneLabel,
  onChange,
  onClose,
}) {
  const insets = useSafeAreaInsets();
  const [pickedValue, setPickedValue] = useState(value);

  function confirmValue() {
    onChange(pickedValue);
    onClose();
  }

  // As in the system's date popover, a tap outside keeps a changed value.
  const dismissSheet = pickedValue === value ? () => onClose() : confirmValue;

  return (
    <Modal transparent animationType="fade" onRequestClose={dismissSheet}>
      <View style={styles.overlay} onAccessibilityEscape={dismissSheet}>
        <Pressable
          accessible={false}
          testID="picker-backdrop"
          style={StyleSheet.absoluteFill}
          onPress={dismissSheet}
        />
        <View
          style={[styles.sheet, { backgroundColor, marginBottom: insets.bottom + SHEET_MARGIN }]}
        >
          <Pressable
            role="button"
            style={({ pressed }) => [styles.doneButton, pressed && styles.pressed]}
            onPress={confirmValue}
          >
            <Text style={[styles.doneLabel, { color: accentColor }]}>{doneLabel}</Text>
          </Pressable>
          <NativeDateTimePicker
            {...getNativePickerProps(mode, pickedValue)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            accentColor={accentColor}
            themeVariant={colorScheme}
            onValueChange={(_event, date) => setPickedValue(formatPickedDate(mode, date))}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SHEET_MARGIN,
    backgroundColor: 'rgba(0, 0, 0, 0.4)',
  },
  sheet: { width: '100%', maxWidth: 420, alignItems: 'center', paddingBottom: 8, borderRadius: 20 },
  doneButton: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: 24,
  },
  doneLabel: { fontSize: 17, fontWeight: '600' },
  pressed: { opacity: 0.6 },
});
