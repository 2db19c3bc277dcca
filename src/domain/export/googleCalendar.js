import { addDays } from '../dates';
import { trimSeries } from '../schedule/occurrences';
import { sanitizeText } from '../text';
import { toEpochMs } from '../timeZones';
import {
  formatDate,
  formatLocalDateTime,
  formatRecurrenceRule,
  formatUtcDateTime,
} from './icsValues';

const TEMPLATE_URL = 'https://calendar.google.com/calendar/render?action=TEMPLATE';
const MAX_URL_LENGTH = 2_000;
const ELLIPSIS = '…';

// Google ignores a `ctz` of the form Etc/GMT±N.
function isRegionalTimeZone(timeZone) {
  return timeZone.includes('/') && !timeZone.startsWith('Etc/');
}

// A series needs local times to keep its wall clock across daylight saving transitions.
function listDateValues({ allDay, start, end, timeZone, repeatRule }) {
  if (allDay) {
    return [start, addDays(end, 1)].map(formatDate);
  }
  if (repeatRule !== null && isRegionalTimeZone(timeZone)) {
    return [start, end].map(formatLocalDateTime);
  }
  return [start, end].map((wallClock) => formatUtcDateTime(toEpochMs(wallClock, timeZone)));
}

function formatParameter(name, text) {
  return text ? `&${name}=${encodeURIComponent(sanitizeText(text))}` : '';
}

// Truncates `text` between code points so that the URL stays within MAX_URL_LENGTH.
function appendTruncatedParameter(url, name, text) {
  const completeUrl = url + formatParameter(name, text);
  if (!text || completeUrl.length <= MAX_URL_LENGTH) {
    return completeUrl;
  }
  let remainingLength = MAX_URL_LENGTH - url.length - formatParameter(name, ELLIPSIS).length;
  let prefix = '';
  for (const character of sanitizeText(text)) {
    remainingLength -= encodeURIComponent(character).length;
    if (remainingLength < 0) {
      break;
    }
    prefix += character;
  }
  return prefix === '' ? url : url + formatParameter(name, prefix + ELLIPSIS);
}

// Google renders `details` as HTML, so a `<` that would open a tag is escaped.
function buildDetails(paragraphs) {
  return paragraphs
    .filter(Boolean)
    .join('\n\n')
    .replace(/<(?=[a-z/!?])/gi, '&lt;');
}

/**
 * `repeatDescription` is the repeat rule in the user's words, or null. It precedes the notes,
 * because Google's iOS form ignores `recur`.
 */
export function buildGoogleCalendarUrl(draft, repeatDescription) {
  const series = trimSeries(draft);
  const hasTimeZone = !series.allDay && isRegionalTimeZone(series.timeZone);
  const url = [
    TEMPLATE_URL,
    formatParameter('text', series.title),
    `&dates=${listDateValues(series).join('/')}`,
    hasTimeZone ? formatParameter('ctz', series.timeZone) : '',
    series.repeatRule ? formatParameter('recur', `RRULE:${formatRecurrenceRule(series)}`) : '',
  ].join('');
  const urlWithLocation = appendTruncatedParameter(url, 'location', series.location);
  const details = buildDetails([repeatDescription, series.notes]);
  return appendTruncatedParameter(urlWithLocation, 'details', details);
}

/** Lists the excluded dates that Google will still show, because its URL carries no EXDATE. */
export function listUnsupportedExcludedDates(draft) {
  return trimSeries(draft).excludedDates;
}
