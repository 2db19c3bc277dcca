const MINUTES_PER_HOUR = 60;

/**
 * Creates formatters of `YYYY-MM-DD` dates and `HH:mm` times for the device's locale. The values
 * are wall-clock strings, so they are parsed and formatted in UTC, where no offset can move them.
 */
export function createFormatters({ languageTag, uses24HourClock, today }, t) {
  function createFormat(options) {
    return new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
  }

  function createDateFormatter(options) {
    const format = createFormat(options);
    return (date) => format.format(new Date(`${date}T00:00:00Z`));
  }

  /** The returned formatter adds the year to a date outside the current year. */
  function createYearAwareFormatter(options) {
    const formatWithoutYear = createDateFormatter(options);
    const formatWithYear = createDateFormatter({ ...options, year: 'numeric' });
    const currentYear = today.slice(0, 4);
    return (date) =>
      date.startsWith(currentYear) ? formatWithoutYear(date) : formatWithYear(date);
  }

  const formatShortDate = createYearAwareFormatter({ day: 'numeric', month: 'short' });
  const timeFormat = createFormat(
    uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );

  function formatTime(time) {
    return timeFormat.format(new Date(`2000-01-01T${time}:00Z`));
  }

  function formatTimeRange(startTime, endTime) {
    return `${formatTime(startTime)}–${formatTime(endTime)}`;
  }

  function formatDateRange(startDate, endDate) {
    return startDate === endDate
      ? formatShortDate(startDate)
      : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
  }

  function formatDuration(totalMinutes) {
    if (totalMinutes <= MINUTES_PER_HOUR) {
      return t('common.duration.minutes', { minutes: totalMinutes });
    }
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    return minutes === 0
      ? t('common.duration.hours', { hours })
      : t('common.duration.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatShortDate,
    formatLongDate: createYearAwareFormatter({ day: 'numeric', month: 'long' }),
    formatWeekdayDate: createYearAwareFormatter({
      weekday: 'short',
      day: 'numeric',
      month: 'short',
    }),
    formatShortWeekday: createDateFormatter({ weekday: 'short' }),
    formatLongWeekday: createDateFormatter({ weekday: 'long' }),
    formatDateRange,
    formatTime,
    formatTimeRange,
    formatDuration,
  };
}
