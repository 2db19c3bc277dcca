import ListX from 'lucide-react-native/icons/list-x';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import {
  confirmCaptureWarning,
  listCaptureWarnings,
  listInferredYears,
} from '../../domain/drafts/warnings';
import { MAX_EVENT_COUNT } from '../../domain/limits';
import { useUpdateCapture } from '../../hooks/useCapture';
import { UnboundedSeriesNotice } from '../saving/UnboundedSeriesNotice';
import { Banner } from '../ui/Banner';

/** The banners for what applies to the whole capture. The parent spaces them. */
export function CaptureNotices({ capture }) {
  const { t } = useTranslation();
  const updateCapture = useUpdateCapture(capture.id);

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
      <UnboundedSeriesNotice capture={capture} />
    </>
  );
}
