import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaptureTitle } from '../../hooks/useCaptureTitle';
import { useDeleteCapture } from '../../hooks/useDeleteCapture';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFormatRelativeDate } from '../../hooks/useFormatRelativeDate';
import { SourceRow } from '../sources/SourceRow';

const TONE_BY_STATUS = { pending: 'warning', ready: 'accent', failed: 'error', done: 'success' };

export const CaptureRow = memo(function CaptureRow({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatRelativeDate = useFormatRelativeDate();
  const title = useCaptureTitle(summary);
  const [deleteCapture] = useExclusiveAction(useDeleteCapture());
  const { id, createdAt, status, hasResult, eventCount } = summary;

  return (
    <SourceRow
      kind={summary.sourceKind}
      fileName={summary.sourceUri}
      title={title}
      details={[
        formatRelativeDate(createdAt),
        hasResult && t('common.eventCount', { count: eventCount }),
      ]}
      badge={{ label: t(`home.statuses.${status}`), tone: TONE_BY_STATUS[status] }}
      onPress={() => navigation.navigate(hasResult ? 'Review' : 'Extracting', { captureId: id })}
      onDelete={() => deleteCapture(summary)}
    />
  );
});
