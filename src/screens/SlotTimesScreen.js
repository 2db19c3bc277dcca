import { useTranslation } from 'react-i18next';

import { CaptureLoader } from '../components/captures/CaptureLoader';
import { CaptureSlotsForm } from '../components/slotTimes/CaptureSlotsForm';
import { RememberedSlotsForm } from '../components/slotTimes/RememberedSlotsForm';

/** Route params: `captureId`, omitted for the remembered slot times. */
export function SlotTimesScreen({ route }) {
  const { t } = useTranslation();
  const captureId = route.params?.captureId;

  if (!captureId) {
    return <RememberedSlotsForm />;
  }
  return (
    <CaptureLoader captureId={captureId} title={t('settings.slotTimes')}>
      {(capture) => <CaptureSlotsForm capture={capture} />}
    </CaptureLoader>
  );
}
