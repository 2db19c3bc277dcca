import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureLoader } from '../components/captures/CaptureLoader';
import { DeleteEventButton } from '../components/editEvent/DeleteEventButton';
import { DetailsCard } from '../components/editEvent/DetailsCard';
import { OccurrenceNotice } from '../components/editEvent/OccurrenceNotice';
import { RepeatCard } from '../components/editEvent/RepeatCard';
import { SkippedDatesSheet } from '../components/editEvent/SkippedDatesSheet';
import { TimesCard } from '../components/editEvent/TimesCard';
import { TitleCard } from '../components/editEvent/TitleCard';
import { WarningNotice } from '../components/editEvent/WarningNotice';
import { FormScreen } from '../components/form/FormScreen';
import { useEventForm } from '../hooks/useEventForm';

function EventForm({ title, capture, params: { draftId, occurrenceDate, pickedTimeZone } }) {
  const form = useEventForm(capture, draftId);
  const { originalDraft, editedDraft, setValues, closeScreen } = form;
  const skippedDatesSheetRef = useRef(null);

  useEffect(() => {
    if (pickedTimeZone) {
      setValues((values) => ({ ...values, timeZone: pickedTimeZone }));
    }
  }, [pickedTimeZone, setValues]);

  const deleteButton = originalDraft && (
    <DeleteEventButton draft={editedDraft} onDeleted={closeScreen} />
  );

  return (
    <>
      <FormScreen form={form} title={title} headerRight={deleteButton}>
        <TitleCard form={form} />
        <WarningNotice draft={editedDraft} />
        {Boolean(occurrenceDate) && <OccurrenceNotice form={form} date={occurrenceDate} />}
        <TimesCard form={form} />
        <RepeatCard
          capture={capture}
          form={form}
          onSkippedDatesPress={() => skippedDatesSheetRef.current.present()}
        />
        <DetailsCard form={form} />
      </FormScreen>
      <SkippedDatesSheet ref={skippedDatesSheetRef} capture={capture} form={form} />
    </>
  );
}

/**
 * Route params: `captureId`; `draftId`, omitted for a manual event; `occurrenceDate`, the date of a
 * series that was tapped; and `pickedTimeZone`, which the EventTimeZone screen passes back.
 */
export function EditEventScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = params.draftId ? t('editEvent.title') : t('editEvent.newTitle');

  return (
    <CaptureLoader captureId={params.captureId} title={title}>
      {(capture) => <EventForm title={title} capture={capture} params={params} />}
    </CaptureLoader>
  );
}
