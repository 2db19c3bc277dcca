import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../domain/errors';
import { isRetryableErrorCode } from '../../domain/sources';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { OtherSourceActions } from './OtherSourceActions';

/** Retry and Back. Other sources come first if `error` would only recur; it is null when queued. */
export function RetryActions({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const retryAction = { label: t('common.retry'), disabled: !isOnline, onPress: onRetry };
  const backAction = { label: t('common.back'), onPress: () => navigation.goBack() };

  if (error === null || isRetryableErrorCode(getErrorCode(error))) {
    return (
      <>
        <Button {...retryAction} />
        <Button variant="secondary" {...backAction} />
      </>
    );
  }
  return (
    <>
      <OtherSourceActions />
      <ButtonRow actions={[backAction, retryAction]} />
    </>
  );
}
