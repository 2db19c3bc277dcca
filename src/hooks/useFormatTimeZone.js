import { useLocale } from '../context/LocaleContext';
import { getTimeZoneCity } from '../domain/timeZones';
import { NAMES_BY_TIME_ZONE } from '../locales/timeZoneNames';

/** Returns `formatTimeZone(timeZone)`, which gives the zone's city in the app's language. */
export function useFormatTimeZone() {
  const { language } = useLocale();

  return function formatTimeZone(timeZone) {
    return NAMES_BY_TIME_ZONE.get(timeZone)?.cityByLanguage[language] ?? getTimeZoneCity(timeZone);
  };
}
