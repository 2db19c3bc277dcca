import { useTranslation } from 'react-i18next';

import { CaptureLoader } from '../components/captures/CaptureLoader';
import { ParticipantPicker } from '../components/review/ParticipantPicker';

/** Changes whose row of a roster is read. Route params: `captureId`. */
export function ParticipantScreen({ route }) {
  const { t } = useTranslation();
  const title = t('review.participant.title');

  return (
    <CaptureLoader captureId={route.params.captureId} title={title}>
      {(capture) => <ParticipantPicker capture={capture} title={title} />}
    </CaptureLoader>
  );
}
