import { useLocale } from '../context/LocaleContext';
import { useSettings } from '../context/SettingsContext';
import { useUpdateSettings } from './useUpdateSettings';

/** Returns `[guideLanguage, setGuideLanguage]`. It follows the device until the user chooses. */
export function useGuideLanguage() {
  const { guideLanguage } = useSettings();
  const { language } = useLocale();
  const updateSettings = useUpdateSettings();

  return [guideLanguage ?? language, (value) => updateSettings({ guideLanguage: value })];
}
