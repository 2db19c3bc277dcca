import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui/Banner';

export function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Banner icon={WifiOff} message={t('common.offlineBanner')} style={style} />
  );
}
