import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Text } from './Text';
import { ThemedDateTimePicker } from './ThemedDateTimePicker';
import { Touchable } from './Touchable';

/**
 * A value pill that opens the platform's picker. `mode` is date (`YYYY-MM-DD`) or time (`HH:mm`).
 * A null `value` shows `placeholder`, and the picker then opens at `initialValue`.
 */
export function DateTimeField({
  label,
  mode,
  value,
  placeholder,
  initialValue,
  hasError = false,
  onChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatWeekdayDate } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const formatValue = mode === 'date' ? formatWeekdayDate : formatTime;
  const text = value ? formatValue(value) : placeholder;
  const validColor = value ? 'text' : 'secondaryText';

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View>
      <Touchable
        label={t('common.labelledValue', { label, value: text })}
        style={styles.target}
        onPress={openPicker}
      >
        <View style={[{ backgroundColor: colors.divider }, styles.pill]}>
          <Text
            color={hasError ? 'error' : validColor}
            weight={hasError ? 'semibold' : 'regular'}
            style={[styles.value, mode === 'time' && styles.time]}
          >
            {text}
          </Text>
        </View>
      </Touchable>
      {isPickerOpen && (
        <ThemedDateTimePicker
          mode={mode}
          value={value ?? initialValue}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  pill: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: radii.tile },
  value: { fontSize: 15 },
  time: { fontVariant: ['tabular-nums'] },
});
