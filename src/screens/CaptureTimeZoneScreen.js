import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CaptureLoader } from '../components/captures/CaptureLoader';
import { TimeZonePicker } from '../components/timeZones/TimeZonePicker';
import { setCaptureTimeZone } from '../domain/captures';
import { useUpdateCapture } from '../hooks/useCapture';

/** Route params: `captureId`. */
export function CaptureTimeZoneScreen({ route }) {
  const { t } = useTranslation();
  const { captureId } = route.params;
  const navigation = useNavigation();
  const updateCapture = useUpdateCapture(captureId);

  function saveTimeZone(timeZone) {
    updateCapture((capture) => setCaptureTimeZone(capture, timeZone), {
      onSuccess: () => navigation.goBack(),
    });
  }

  return (
    <CaptureLoader captureId={captureId} title={t('editEvent.timeZone.title')}>
      {(capture) => (
        <TimeZonePicker
          selectedZone={capture.timeZone}
          hint={t('captureOptions.timeZoneHint')}
          onSelect={saveTimeZone}
        />
      )}
    </CaptureLoader>
  );
}
