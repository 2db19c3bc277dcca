import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../context/SettingsContext';
import { useStore } from '../../context/StoreContext';
import {
  createSlotValues,
  getSlotTimes,
  listSlots,
  usesRememberedTimes,
  validateSlots,
} from '../../domain/schedule/slotForm';
import { getSlotKind, listSlotCodes, setSlotTimes } from '../../domain/schedule/slots';
import { useForm } from '../../hooks/useForm';
import { useRemoveDaysOff } from '../../hooks/useRemoveDaysOff';
import { FormHint } from '../form/FormHint';
import { FormScreen } from '../form/FormScreen';
import { Banner } from '../ui/Banner';
import { SlotsCard } from './SlotsCard';

/** Asks for the times of the capture's codes, and remembers the answers. */
export function CaptureSlotsForm({ capture }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const store = useStore();
  const removeDaysOff = useRemoveDaysOff();
  const [isRemembered] = useState(() => usesRememberedTimes(capture, settings.slotTimes));
  const codes = listSlotCodes(capture);
  const kind = getSlotKind(codes);

  async function saveValues(values) {
    const slotTimes = getSlotTimes(listSlots(codes, values));
    await store.settings.updateSettings({ slotTimes: { ...settings.slotTimes, ...slotTimes } });
    const updatedCapture = await store.captures.updateRecord(capture.id, (stored) =>
      setSlotTimes(stored, slotTimes),
    );
    await removeDaysOff(updatedCapture);
  }

  const form = useForm({
    getInitialValues: () => createSlotValues(capture, settings.slotTimes),
    validateValues: (values) => validateSlots(listSlots(codes, values)),
    saveValues,
  });

  return (
    <FormScreen
      form={form}
      title={t(`captureOptions.slots.${kind}.title`)}
      submitLabel={t('captureOptions.slots.confirm')}
    >
      <FormHint>{t(`captureOptions.slots.${kind}.hint`)}</FormHint>
      {isRemembered && (
        <Banner icon={History} tone="accent" message={t('captureOptions.slots.remembered')} />
      )}
      <SlotsCard
        form={form}
        codes={codes}
        clearAction={{ label: t('captureOptions.clear'), variant: 'tinted' }}
      />
    </FormScreen>
  );
}
