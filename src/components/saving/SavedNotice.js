import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useShowDialog } from '../../context/DialogContext';
import { useShowToast } from '../../context/ToastContext';
import { isSavedAndUnchanged } from '../../domain/calendar/planning';
import { isInDeviceCalendar } from '../../domain/drafts/updates';
import { useReportedMutation } from '../../hooks/useErrorReporting';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRemoveFromCalendar } from '../../hooks/useRemoveFromCalendar';
import { spacing } from '../../theme/metrics';
import { NoticeCard } from '../ui/NoticeCard';
import { TextButton } from '../ui/TextButton';

export function SavedNotice({ capture }) {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const removeFromCalendar = useRemoveFromCalendar();
  const savedDrafts = capture.drafts.filter(isInDeviceCalendar);
  const count = savedDrafts.length;
  const outdatedCount = count - savedDrafts.filter(isSavedAndUnchanged).length;

  const removal = useReportedMutation(async (removedCount) => {
    await removeFromCalendar(capture.id);
    showToast({ message: t('calendar.saved.removed', { count: removedCount }) });
  });

  const [confirmRemoval] = useExclusiveAction(async () => {
    const isConfirmed = await showDialog({
      title: t('calendar.saved.confirmTitle', { count }),
      message: t('calendar.saved.confirmMessage'),
      actions: [{ value: true, label: t('common.remove'), variant: 'destructive' }],
    });
    if (isConfirmed) {
      removal.mutate(count);
    }
  });

  if (count === 0) {
    return null;
  }
  return (
    <NoticeCard
      icon={CalendarCheck}
      tone="success"
      title={t('calendar.saved.title', { count })}
      message={outdatedCount > 0 && t('calendar.saved.outdated', { count: outdatedCount })}
    >
      <TextButton
        style={styles.action}
        label={t(removal.isPending ? 'calendar.saved.removing' : 'calendar.saved.remove')}
        disabled={removal.isPending}
        onPress={confirmRemoval}
      />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  // The button's touch target overlaps the card's padding.
  action: { alignSelf: 'flex-start', margin: -spacing.md },
});
