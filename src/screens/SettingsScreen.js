import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Languages from 'lucide-react-native/icons/languages';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { DefaultCalendarRow } from '../components/saving/DefaultCalendarRow';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { ScreenContent } from '../components/ui/ScreenContent';
import { SectionTitle } from '../components/ui/SectionTitle';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { SelectRow } from '../components/ui/SelectRow';
import { SwitchRow } from '../components/ui/SwitchRow';
import { useLocale } from '../context/LocaleContext';
import { useSettings } from '../context/SettingsContext';
import { useDeleteAllData } from '../hooks/useDeleteAllData';
import { useGuideLanguage } from '../hooks/useGuideLanguage';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { LANGUAGES } from '../locales/i18n';

const APPEARANCES = ['system', 'light', 'dark'];
const DURATION_OPTIONS_MINUTES = [15, 30, 45, 50, 60, 90, 120, 180, 240, 480, 720];
const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

export function SettingsScreen() {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const deleteAllData = useDeleteAllData();
  const [guideLanguage, setGuideLanguage] = useGuideLanguage();
  const slotCount = Object.keys(settings.slotTimes).length;

  return (
    <Screen title={t('settings.title')}>
      <ScreenContent>
        <SectionTitle>{t('settings.appearance')}</SectionTitle>
        <SegmentedControl
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />

        <SectionTitle>{t('settings.events')}</SectionTitle>
        <Card>
          <DefaultCalendarRow />
          <SelectRow
            icon={Timer}
            title={t('settings.defaultLength')}
            message={t('settings.defaultLengthHint')}
            options={DURATION_OPTIONS_MINUTES.map((value) => ({
              value,
              label: formatDuration(value),
            }))}
            value={settings.defaultDurationMin}
            onChange={(defaultDurationMin) => updateSettings({ defaultDurationMin })}
          />
          <ListRow
            icon={ListOrdered}
            title={t('settings.slotTimes')}
            value={slotCount > 0 ? String(slotCount) : t('settings.noSlotTimes')}
            onPress={() => navigation.navigate('SlotTimes', {})}
          />
        </Card>

        <SectionTitle>{t('guide.title')}</SectionTitle>
        <Card>
          <SelectRow
            icon={Languages}
            title={t('settings.guideLanguage')}
            options={LANGUAGE_OPTIONS}
            value={guideLanguage}
            onChange={setGuideLanguage}
          />
        </Card>

        <SectionTitle>{t('settings.privacy')}</SectionTitle>
        <Card>
          <SwitchRow
            icon={ChartNoAxesColumn}
            title={t('settings.usageStatistics')}
            subtitle={t('settings.usageStatisticsHint')}
            value={settings.analyticsOn}
            onChange={(analyticsOn) => updateSettings({ analyticsOn })}
          />
          <ListRow
            icon={Trash2}
            title={t('settings.deleteAll.label')}
            titleColor="error"
            onPress={deleteAllData}
          />
        </Card>
      </ScreenContent>
    </Screen>
  );
}
