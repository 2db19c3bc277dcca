import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatError } from '../../hooks/useErrorReporting';
import { NoticeCard } from '../ui/NoticeCard';

export function SaveFailureNotice({ error, failedCount, savedCount }) {
  const { t } = useTranslation();
  const formatError = useFormatError();
  const cause = formatError(error);
  const title =
    failedCount > 0 ? t('calendar.failure.title', { count: failedCount }) : t('common.errorTitle');
  const message =
    savedCount > 0 ? t('calendar.failure.saved', { cause, count: savedCount }) : cause;
  useAnnouncement(`${title}\n${message}`);

  return <NoticeCard icon={CircleAlert} tone="error" title={title} message={message} />;
}
