import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { confirmDraftWarnings, listConfirmableWarnings } from '../../domain/drafts/warnings';
import { useUpdateCapture } from '../../hooks/useCapture';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { NoticeCard } from '../ui/NoticeCard';

/** The warnings of `draft` in words. Confirming them is stored at once, without Save. */
export function WarningNotice({ draft }) {
  const { t } = useTranslation();
  const { formatWarning } = useEventFormatters();
  const updateCapture = useUpdateCapture(draft.captureId);
  const messages = listConfirmableWarnings(draft).map(formatWarning);

  const confirmAction = {
    label: t('editEvent.confirmWarnings'),
    onPress: () => updateCapture((capture) => confirmDraftWarnings(capture, draft.id)),
  };

  return (
    <>
      {draft.warnings.includes('title_missing') && (
        <Banner icon={TriangleAlert} message={formatWarning('title_missing')} />
      )}
      {messages.length === 1 && (
        <Banner icon={TriangleAlert} message={messages[0]} action={confirmAction} />
      )}
      {messages.length > 1 && (
        <NoticeCard
          icon={TriangleAlert}
          tone="warning"
          title={t('editEvent.warningCount', { count: messages.length })}
          message={messages.join('\n')}
        >
          <Button variant="raised" size="small" {...confirmAction} />
        </NoticeCard>
      )}
    </>
  );
}
