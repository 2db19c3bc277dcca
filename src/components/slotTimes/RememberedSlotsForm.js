import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useStore } from '../../context/StoreContext';
import { sortSlotCodes } from '../../domain/schedule/slots';
import { useForm } from '../../hooks/useForm';
import { FormHint } from '../form/FormHint';
import { FormScreen } from '../form/FormScreen';
import { StatusIllustration } from '../illustrations/StatusIllustration';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';
import { SlotsCard } from './SlotsCard';

/** Edits and deletes the slot times that prefill a new capture. */
export function RememberedSlotsForm() {
  const { t } = useTranslation();
  const settings = useSettings();
  const store = useStore();
  const form = useForm({
    getInitialValues: () => settings.slotTimes,
    validateValues: () => ({}),
    saveValues: (slotTimes) => store.settings.updateSettings({ slotTimes }),
  });
  const codes = sortSlotCodes(Object.keys(form.values));
  const title = t('settings.slotTimes');

  const emptyState = (
    <EmptyState
      illustration={<StatusIllustration icon={Clock} tone="accent" />}
      title={t('captureOptions.slots.emptyTitle')}
      message={t('captureOptions.slots.emptyMessage')}
    />
  );

  const slotList = (
    <>
      <FormHint>{t('captureOptions.slots.settingsHint')}</FormHint>
      <SlotsCard
        form={form}
        codes={codes}
        clearAction={{ label: t('common.delete'), variant: 'destructive' }}
      />
    </>
  );

  if (codes.length === 0 && !form.isDirty) {
    return (
      <Screen title={title}>
        <ScreenContent>{emptyState}</ScreenContent>
      </Screen>
    );
  }
  return (
    <FormScreen form={form} title={title}>
      {codes.length === 0 ? emptyState : slotList}
    </FormScreen>
  );
}
