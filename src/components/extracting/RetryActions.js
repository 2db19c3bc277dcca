import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../domain/errors';
import { isRetryableErrorCode } from '../../domain/sources';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { OtherSourceActions } from './OtherSourceActions';

/** Retry and Back. Other sources come first if `error` would only recur; it is null when queued. */
export function RetryActions({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const retryProps = { label: t('common.retry'), disabled: !isOnline, onPress: onRetry };
  const backProps = { label: t('common.back'), onPress: () => navigation.goBack() };

  if (error === null || isRetryableErrorCode(getErrorCode(error))) {
    return (
      <>
        <Button {...retryProps} />
        <Button variant="secondary" {...backProps} />
      </>
    );
  }
  return (
    <>
      <OtherSourceActions />
      <View style={styles.row}>
        <Button variant="secondary" style={styles.rowButton} {...backProps} />
        <Button variant="secondary" style={styles.rowButton} {...retryProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  rowButton: { flex: 1 },
});
