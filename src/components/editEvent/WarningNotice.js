import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { confirmDraftWarnings, listConfirmableWarnings } from '../../domain/drafts/warnings';
import { useUpdateCapture } from '../../hooks/useCapture';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { Banner } from '../ui/Banner';

/** The warnings of `draft` in words. Confirming them is stored at once, without Save. */
export function WarningNotice({ draft }) {
  const { t } = useTranslation();
  const { formatWarning } = useEventFormatters();
  const updateCapture = useUpdateCapture(draft.captureId);
  const confirmableWarnings = listConfirmableWarnings(draft);

  const confirmAction = {
    label: t('editEvent.confirmWarnings'),
    onPress: () => updateCapture((capture) => confirmDraftWarnings(capture, draft.id)),
  };

  return (
    <>
      {draft.warnings.includes('title_missing') && (
        <Banner icon={TriangleAlert} message={formatWarning('title_missing')} />
      )}
      {confirmableWarnings.length > 0 && (
        <Banner
          icon={TriangleAlert}
          message={confirmableWarnings.map(formatWarning).join('\n')}
          action={confirmAction}
        />
      )}
    </>
  );
}
