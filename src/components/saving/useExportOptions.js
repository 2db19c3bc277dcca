import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

/** Returns the destinations other than the device calendar. */
export function useExportOptions() {
  const { t } = useTranslation();

  return [
    { value: 'ics', icon: Share, label: t('calendar.actions.exportIcs') },
    { value: 'google', icon: ExternalLink, label: t('calendar.actions.google') },
  ];
}
