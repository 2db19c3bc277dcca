import { useTranslation } from 'react-i18next';

import { getDeliveryStatus } from '../domain/drafts/listing';
import { listRowWarnings } from '../domain/drafts/warnings';
import { useEventFormatters } from './useEventFormatters';

/** Returns the phrases that a draft's row shows, and the accessibility labels that join them. */
export function useDraftDescription(draft) {
  const { t } = useTranslation();
  const formatters = useEventFormatters();
  const title = formatters.formatEventTitle(draft);
  const repeat = formatters.formatRepeat(draft);
  const deviceTime = formatters.formatDeviceTime(draft);
  const warnings = listRowWarnings(draft).map(formatters.formatWarning);
  const hasOnlyCaptureWarning = draft.confidence === 'low' && warnings.length === 0;
  const status = getDeliveryStatus(draft);
  const delivery = status && { status, label: t(`review.deliveryStatuses.${status}`) };
  const shortLabel = formatters.joinPhrases([title, formatters.formatEventDateTime(draft)]);

  return {
    title,
    time: formatters.formatEventTime(draft),
    repeat,
    hasWeekNumbers: draft.weekNumbers.length > 0,
    location: draft.location,
    deviceTime,
    warnings,
    hasOnlyCaptureWarning,
    delivery,
    shortLabel,
    fullLabel: formatters.joinPhrases([
      shortLabel,
      repeat,
      draft.location,
      deviceTime,
      ...warnings,
      hasOnlyCaptureWarning && t('review.event.needsCheck'),
      delivery?.label,
    ]),
  };
}
