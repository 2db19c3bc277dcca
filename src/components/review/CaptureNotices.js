import { useNavigation } from '@react-navigation/native';
import ListX from 'lucide-react-native/icons/list-x';
import Repeat from 'lucide-react-native/icons/repeat';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { listUnboundedDrafts } from '../../domain/blockers';
import {
  confirmCaptureWarning,
  listCaptureWarnings,
  listInferredYears,
} from '../../domain/drafts/warnings';
import { MAX_EVENT_COUNT } from '../../domain/limits';
import { useUpdateCapture } from '../../hooks/useCapture';
import { Banner } from '../ui/Banner';

/** The banners for what applies to the whole capture. The parent spaces them. */
export function CaptureNotices({ capture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateCapture = useUpdateCapture(capture.id);
  const unboundedDrafts = listUnboundedDrafts(capture);

  function openSeriesEndEditor() {
    if (unboundedDrafts.some((draft) => draft.followsTermEnd)) {
      navigation.navigate('Term', { captureId: capture.id });
    } else {
      navigation.navigate('EditEvent', { captureId: capture.id, draftId: unboundedDrafts[0].id });
    }
  }

  return (
    <>
      {listCaptureWarnings(capture).map((warning) => (
        <Banner
          key={warning}
          icon={TriangleAlert}
          message={t(`review.notices.${warning}`, { years: listInferredYears(capture).join('–') })}
          action={{
            label: t('review.notices.confirm'),
            onPress: () => updateCapture((current) => confirmCaptureWarning(current, warning)),
          }}
        />
      ))}
      {capture.droppedEventCount > 0 && (
        <Banner
          icon={ListX}
          message={t('review.notices.dropped', {
            count: capture.droppedEventCount,
            maxCount: MAX_EVENT_COUNT,
          })}
        />
      )}
      {capture.isTruncated && <Banner icon={Scissors} message={t('review.notices.truncated')} />}
      {unboundedDrafts.length > 0 && (
        <Banner
          icon={Repeat}
          tone="accent"
          message={t('review.notices.unbounded', { count: unboundedDrafts.length })}
          action={{ label: t('review.notices.setEnd'), onPress: openSeriesEndEditor }}
        />
      )}
    </>
  );
}
