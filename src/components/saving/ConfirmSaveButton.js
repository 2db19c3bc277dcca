import { useTranslation } from 'react-i18next';

import { listDraftsToSave } from '../../domain/calendar/conflicts';
import { summarizeSave } from '../../domain/calendar/summary';
import { Button } from '../ui/Button';

/** `save` is the value of useCalendarSave. Nothing is saved until the duplicate check succeeds. */
export function ConfirmSaveButton({ capture, save }) {
  const { t } = useTranslation();
  const { conflictsQuery, progress } = save;

  function getLabel() {
    if (save.isSaving) {
      return progress?.total > 1
        ? t('calendar.picker.progress', progress)
        : t('calendar.picker.saving');
    }
    if (conflictsQuery.isError || save.result.error !== null) {
      return t('common.retry');
    }
    const summary = summarizeSave(listDraftsToSave(capture, save.choices));
    return t(`calendar.picker.confirm.${summary.kind}`, summary);
  }

  return (
    <Button
      label={getLabel()}
      isLoading={save.isSaving || conflictsQuery.isFetching}
      onPress={conflictsQuery.isError ? () => conflictsQuery.refetch() : save.saveSelection}
    />
  );
}
