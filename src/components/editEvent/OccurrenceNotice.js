import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { useShowToast } from '../../context/ToastContext';
import { restoreSkippedDate } from '../../domain/drafts/editing';
import { setFormDateSkipped } from '../../domain/drafts/form';
import { isRuleDate } from '../../domain/schedule/occurrences';
import { useUpdateCapture } from '../../hooks/useCapture';
import { Banner } from '../ui/Banner';

/** Offers to save the form without the occurrence on `date`, if the edited series has one. */
export function OccurrenceNotice({ form, date }) {
  const { t } = useTranslation();
  const { formatShortDate, formatWeekdayDate } = useLocale();
  const showToast = useShowToast();
  const { values, draftId, editedDraft, submitForm } = form;
  const updateCapture = useUpdateCapture(editedDraft.captureId);

  function showUndoToast() {
    showToast({
      message: t('editEvent.occurrence.skipped', { date: formatWeekdayDate(date) }),
      action: {
        label: t('common.undo'),
        onPress: () => updateCapture((capture) => restoreSkippedDate(capture, draftId, date)),
      },
    });
  }

  function skipOccurrence() {
    submitForm({ submittedValues: setFormDateSkipped(values, date, true), onSaved: showUndoToast });
  }

  const isSeriesDate = editedDraft.repeatRule !== null && isRuleDate(editedDraft, date);
  if (!isSeriesDate || editedDraft.excludedDates.includes(date)) {
    return null;
  }
  return (
    <Banner
      icon={Repeat}
      tone="accent"
      message={t('editEvent.occurrence.message')}
      action={{
        label: t('editEvent.occurrence.skip', { date: formatShortDate(date) }),
        onPress: skipOccurrence,
      }}
    />
  );
}
