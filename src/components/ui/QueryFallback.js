import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';
import { ErrorState } from './ErrorState';

/** The loading or error state of a TanStack query that has no data to show. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isError) {
    const retryAction = { label: t('common.retry'), onPress: () => query.refetch() };
    return <ErrorState error={query.error} action={retryAction} />;
  }
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
