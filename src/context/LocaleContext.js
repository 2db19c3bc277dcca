import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { toLocalDate } from '../domain/timeZones';
import { createFormatters } from '../locales/formatters';
import { createI18n, resolveLanguage } from '../locales/i18n';
import { useServices } from './ServicesContext';

// Bounds how long `today` is out of date when the app stays open past midnight.
const REFRESH_INTERVAL_MS = 60_000;

const LocaleContext = createContext(null);

function readDeviceLocale(services) {
  const deviceLocale = services.locale.getDeviceLocale();
  return { ...deviceLocale, today: toLocalDate(Date.now(), deviceLocale.timeZone) };
}

export function LocaleProvider({ children }) {
  const services = useServices();
  const { data: deviceLocale } = useQuery({
    queryKey: ['deviceLocale'],
    queryFn: () => readDeviceLocale(services),
    initialData: () => readDeviceLocale(services),
    refetchOnWindowFocus: 'always',
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const language = resolveLanguage(deviceLocale.languageCode);
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(
    () => ({ ...deviceLocale, language, ...createFormatters(deviceLocale, i18n.t) }),
    [deviceLocale, language, i18n],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

/** Returns the device's locale and `timeZone`, `today`, the app's `language` and the formatters. */
export function useLocale() {
  return useContext(LocaleContext);
}
