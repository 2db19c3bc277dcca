import { useTranslation } from 'react-i18next';

import { getCaptureTitle } from '../domain/sources';

export function formatCaptureTitle(capture, t) {
  return getCaptureTitle(capture) ?? t(`sources.kinds.${capture.sourceKind}`);
}

/** Returns the capture's title, else its first line of text, else the name of its source kind. */
export function useCaptureTitle(capture) {
  const { t } = useTranslation();

  return formatCaptureTitle(capture, t);
}
