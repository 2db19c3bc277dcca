import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorState } from '../components/ui/ErrorState';
import { ScreenContent } from '../components/ui/ScreenContent';
import { useTheme } from '../context/ThemeContext';

/** Replaces the navigator after a render error. Resetting mounts a new one, which opens Home. */
export function CrashScreen({ error, resetErrorBoundary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <SafeAreaView style={[{ backgroundColor: colors.background }, styles.screen]}>
      <ScreenContent>
        <ErrorState
          error={error}
          action={{ label: t('common.backToHome'), onPress: resetErrorBoundary }}
        />
      </ScreenContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
