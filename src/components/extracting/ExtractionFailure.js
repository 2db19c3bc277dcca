import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { StatusIllustration } from '../illustrations/StatusIllustration';
import { ErrorState } from '../ui/ErrorState';

export function ExtractionFailure({ error }) {
  const { t } = useTranslation();

  return (
    <ErrorState
      illustration={<StatusIllustration icon={FileX} tone="error" />}
      title={t('extracting.failedTitle')}
      error={error}
    />
  );
}
