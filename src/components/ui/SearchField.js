import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, SCREEN_GUTTER, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

export function SearchField({ label, value, onChange, autoFocus = false, isAboveList = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[{ backgroundColor: colors.card }, styles.field, isAboveList && styles.aboveList]}>
      <Icon icon={Search} color="secondaryText" />
      <TextInput
        label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('common.clearSearch')}
          size="md"
          color="secondaryText"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  aboveList: { marginHorizontal: SCREEN_GUTTER, marginTop: spacing.xs, marginBottom: spacing.sm },
  input: { flex: 1 },
});
