import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../components/ui/ErrorState';
import { useTheme } from '../context/ThemeContext';

/** Replaces the navigator after a render error. Resetting mounts a new one, which opens Home. */
export function CrashScreen({ error, resetErrorBoundary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[{ backgroundColor: colors.background }, styles.screen]}>
      <ErrorState
        error={error}
        action={{ label: t('common.backToHome'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
