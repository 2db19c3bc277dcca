import { useTranslation } from 'react-i18next';

import { useLocale } from '../context/LocaleContext';
import { groupBy } from '../domain/collections';
import { countDaysBetween, getDatePart, getTimePart } from '../domain/dates';
import { getDeviceTimes } from '../domain/drafts/listing';
import { trimSeries } from '../domain/schedule/occurrences';
import { parseRepeatRule } from '../domain/schedule/recurrence';
import { isPeriodNumber, sortSlotCodes } from '../domain/schedule/slots';

/** Formats ascending, distinct `numbers` with each consecutive run as a range: "1–8, 10". */
function formatNumberRuns(numbers) {
  const runs = groupBy(numbers, (number) => number - numbers.indexOf(number));
  return [...runs.values()]
    .map((run) => (run.length === 1 ? run[0] : `${run[0]}–${run.at(-1)}`))
    .join(', ');
}

function createTimeFormatters(locale, t) {
  function formatSlots(slotCodes) {
    if (!slotCodes.every(isPeriodNumber)) {
      return t('review.event.shift', { codes: slotCodes.join(', ') });
    }
    const numbers = formatNumberRuns(sortSlotCodes(slotCodes).map(Number));
    return t('review.event.periods', { count: slotCodes.length, numbers });
  }

  function formatWallClockRange({ start, end }) {
    const dayCount = countDaysBetween(start, end);
    if (dayCount === 0) {
      return locale.formatTimeRange(getTimePart(start), getTimePart(end));
    }
    return t(dayCount === 1 ? 'review.event.nextDay' : 'review.event.laterDay', {
      startTime: locale.formatTime(getTimePart(start)),
      endTime: locale.formatTime(getTimePart(end)),
      endDate: locale.formatWeekdayDate(getDatePart(end)),
    });
  }

  /** The first occurrence's times, without its start date: "22:00–06:00 next day". */
  function formatEventTime(draft) {
    const { start, end } = trimSeries(draft);
    if (!draft.allDay) {
      return formatWallClockRange({ start, end });
    }
    if (draft.slotStatus !== null) {
      const slots = formatSlots(draft.slotCodes);
      return t(`review.event.slotStatuses.${draft.slotStatus}`, { slots });
    }
    return start === end ? t('review.event.allDay') : locale.formatDateRange(start, end);
  }

  /** The first occurrence's date and times: "Mon 11 Jan, 09:00–10:30". */
  function formatEventDateTime(draft) {
    const time = formatEventTime(draft);
    if (draft.allDay && draft.start !== draft.end) {
      return time;
    }
    const date = locale.formatWeekdayDate(getDatePart(trimSeries(draft).start));
    return t('common.labelledValue', { label: date, value: time });
  }

  /** Returns null where the device's time equals the draft's. */
  function formatDeviceTime(draft) {
    const deviceTimes = getDeviceTimes(draft, locale.timeZone);
    if (deviceTimes === null) {
      return null;
    }
    const range = formatWallClockRange(deviceTimes);
    const deviceDate = getDatePart(deviceTimes.start);
    const isSameDate = deviceDate === getDatePart(trimSeries(draft).start);
    const time = isSameDate ? range : `${locale.formatShortWeekday(deviceDate)} ${range}`;
    return t('review.event.deviceTime', { time });
  }

  return { formatSlots, formatEventTime, formatEventDateTime, formatDeviceTime };
}

function createRepeatFormatters(locale, t) {
  function formatFrequency({ frequency, interval }) {
    return interval === 1
      ? t(`review.repeat.${frequency}`)
      : t(`review.repeat.intervals.${frequency}`, { interval });
  }

  /** "Weekly until 26 Mar" or "Weeks 1–16"; null for a draft that does not repeat. */
  function formatRepeat({ repeatRule, weekNumbers }) {
    if (weekNumbers.length > 0) {
      const numbers = formatNumberRuns(weekNumbers);
      return t('review.repeat.weekNumbers', { count: weekNumbers.length, numbers });
    }
    if (repeatRule === null) {
      return null;
    }
    const recurrence = parseRepeatRule(repeatRule);
    const frequency = formatFrequency(recurrence);
    return recurrence.untilDate === null
      ? frequency
      : t('review.repeat.until', { frequency, date: locale.formatShortDate(recurrence.untilDate) });
  }

  return { formatFrequency, formatRepeat };
}

/** Returns the formatters of a draft's title, time, repeat rule and warning codes. */
export function useEventFormatters() {
  const { t } = useTranslation();
  const locale = useLocale();

  return {
    ...createTimeFormatters(locale, t),
    ...createRepeatFormatters(locale, t),
    formatEventTitle: (draft) => draft.title || t('review.event.untitled'),
    formatWarning: (warning) => t(`review.warnings.${warning}`),
    joinPhrases: (phrases) => phrases.filter(Boolean).join(t('review.listSeparator')),
  };
}
