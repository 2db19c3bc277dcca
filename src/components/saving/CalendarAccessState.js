import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useRequestCalendarAccess } from '../../hooks/useCalendarAccess';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { CalendarIllustration } from '../illustrations/CalendarIllustration';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

const STATES_BY_PERMISSION_STATUS = {
  undetermined: { name: 'undetermined', icon: CalendarSearch, tone: 'accent' },
  denied: { name: 'denied', icon: LockKeyhole, tone: 'warning' },
  granted: { name: 'noCalendar', icon: CalendarOff, tone: 'warning' },
};

/** Explains why there is no calendar to choose, and offers the way to change that. */
export function CalendarAccessState({ permissionStatus }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const [requestAccess] = useExclusiveAction(useRequestCalendarAccess());
  const [openSettings] = useExclusiveAction(() => systemSettings.openAppSettings());
  const { name, icon, tone } = STATES_BY_PERMISSION_STATUS[permissionStatus];

  return (
    <>
      <EmptyState
        illustration={<CalendarIllustration icon={icon} tone={tone} />}
        title={t(`calendar.access.${name}.title`)}
        message={t(`calendar.access.${name}.message`)}
      />
      {name === 'undetermined' && (
        <Button label={t('calendar.access.allow')} onPress={requestAccess} />
      )}
      {name === 'denied' && <Button label={t('common.openSettings')} onPress={openSettings} />}
    </>
  );
}
