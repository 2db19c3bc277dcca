import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatError } from '../../hooks/useErrorReporting';
import { StatusIllustration } from '../illustrations/StatusIllustration';
import { EmptyState } from '../ui/EmptyState';

export function ExtractionFailure({ error }) {
  const { t } = useTranslation();
  const formatError = useFormatError();
  const message = formatError(error);
  useAnnouncement(message);

  return (
    <EmptyState
      illustration={<StatusIllustration icon={FileX} tone="error" />}
      title={t('extracting.failedTitle')}
      message={message}
    />
  );
}
