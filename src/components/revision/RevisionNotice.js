import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { formatCaptureTitle } from '../../hooks/useCaptureTitle';
import { useEarlierCapture } from '../../hooks/useEarlierCapture';
import { Button } from '../ui/Button';
import { NoticeCard } from '../ui/NoticeCard';

export function RevisionNotice({ capture }) {
  const { t } = useTranslation();
  const { formatShortDate } = useLocale();
  const navigation = useNavigation();
  const earlier = useEarlierCapture(capture);

  function openChanges() {
    navigation.navigate('Revision', { captureId: capture.id, earlierCaptureId: earlier.id });
  }

  if (earlier === null) {
    return null;
  }
  const message = t('revision.notice.message', {
    title: formatCaptureTitle(earlier, t),
    date: formatShortDate(earlier.captureDate),
  });
  return (
    <NoticeCard icon={RefreshCw} tone="accent" title={t('revision.notice.title')} message={message}>
      <Button
        variant="raised"
        size="small"
        label={t('revision.notice.action')}
        onPress={openChanges}
      />
    </NoticeCard>
  );
}
