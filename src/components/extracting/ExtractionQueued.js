import Clock from 'lucide-react-native/icons/clock';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { StatusIllustration } from '../illustrations/StatusIllustration';
import { EmptyState } from '../ui/EmptyState';

export function ExtractionQueued({ isOnline }) {
  const { t } = useTranslation();
  const connectivity = isOnline ? 'online' : 'offline';

  return (
    <EmptyState
      illustration={
        <StatusIllustration
          icon={isOnline ? Wifi : Clock}
          tone={isOnline ? 'success' : 'warning'}
        />
      }
      title={t(`extracting.queued.${connectivity}.title`)}
      message={t(`extracting.queued.${connectivity}.message`)}
    />
  );
}
