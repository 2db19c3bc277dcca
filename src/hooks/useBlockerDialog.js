import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useLocale } from '../context/LocaleContext';
import { MAX_WRITE_COUNT_PER_DRAFT } from '../domain/calendar/planning';
import { getDatePart } from '../domain/dates';

const ROUTE_NAMES_BY_BLOCKER_CODE = {
  slot_times_required: 'SlotTimes',
  term_start_required: 'Term',
};

/** Returns `async explainBlocker(blocker)`, whose dialog leads to the screen that answers it. */
export function useBlockerDialog(captureId) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useLocale();
  const navigation = useNavigation();
  const showDialog = useShowDialog();

  return async function explainBlocker({ code, drafts }) {
    const [draft] = drafts;
    const routeName = ROUTE_NAMES_BY_BLOCKER_CODE[code] ?? 'EditEvent';
    const isConfirmed = await showDialog({
      title: t(`calendar.blockers.${code}.title`),
      message: t(`calendar.blockers.${code}.message`, {
        count: drafts.length,
        title: draft.title,
        date: formatWeekdayDate(getDatePart(draft.start)),
        maxCount: MAX_WRITE_COUNT_PER_DRAFT,
      }),
      actions: [{ value: true, label: t(`calendar.blockers.open.${routeName}`) }],
    });
    if (isConfirmed) {
      const params = routeName === 'EditEvent' ? { captureId, draftId: draft.id } : { captureId };
      navigation.navigate(routeName, params);
    }
  };
}
