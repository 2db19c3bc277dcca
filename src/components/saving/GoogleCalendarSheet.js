import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { compareByStart } from '../../domain/dates';
import { listSelectedDrafts } from '../../domain/drafts/selection';
import { useFormatError } from '../../hooks/useErrorReporting';
import { useEventExport } from '../../hooks/useEventExport';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { usePresentedSheet } from '../../hooks/usePresentedSheet';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FieldError } from '../ui/FieldError';
import { Sheet } from '../ui/Sheet';
import { SheetContent } from '../ui/SheetContent';
import { GoogleEventCard } from './GoogleEventCard';
import { SkippedDatesNotice } from './SkippedDatesNotice';

/** Opens when mounted, and steps through the selected events in date order. */
export function GoogleCalendarSheet({ capture, onClose }) {
  const { t } = useTranslation();
  const { sheetProps, closeSheet } = usePresentedSheet(onClose);
  const { openInGoogleCalendar } = useEventExport(capture);
  const formatError = useFormatError();
  const [index, setIndex] = useState(0);
  const [error, setError] = useState(null);
  const [drafts] = useState(() => listSelectedDrafts(capture).sort(compareByStart));
  const hasSteps = drafts.length > 1;

  async function advanceStep() {
    setError(null);
    if (index === drafts.length - 1) {
      await closeSheet();
    } else {
      setIndex(index + 1);
    }
  }

  // The in-app browser presents itself above the topmost view, so this sheet stays open.
  const [openCurrentEvent] = useExclusiveAction(() =>
    openInGoogleCalendar(drafts[index]).then(advanceStep, setError),
  );

  const closeAction = {
    label: t(index === 0 ? 'common.cancel' : 'calendar.google.stop'),
    onPress: () => closeSheet(),
  };
  const skipAction = { label: t('calendar.google.skip'), onPress: advanceStep };
  const footer = (
    <>
      <Button
        icon={ExternalLink}
        label={t(index === 0 ? 'calendar.google.open' : 'calendar.google.next')}
        onPress={openCurrentEvent}
      />
      <ButtonRow actions={hasSteps ? [closeAction, skipAction] : [closeAction]} />
    </>
  );
  const positionValues = { position: index + 1, total: drafts.length };

  return (
    <Sheet {...sheetProps}>
      <SheetContent
        title={t('calendar.actions.google')}
        message={hasSteps && t('calendar.google.message')}
        footer={footer}
      >
        {error && <FieldError message={formatError(error)} />}
        <SkippedDatesNotice draft={drafts[index]} />
        <GoogleEventCard
          draft={drafts[index]}
          positionLabel={hasSteps ? t('calendar.google.position', positionValues) : null}
        />
      </SheetContent>
    </Sheet>
  );
}
