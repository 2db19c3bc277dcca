import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowDialog } from '../context/DialogContext';
import { useSettings } from '../context/SettingsContext';
import { useStore } from '../context/StoreContext';
import { setTerm } from '../domain/schedule/term';
import { createTermValues, prefillTerm, validateTerm } from '../domain/schedule/termForm';
import { useExclusiveAction } from './useExclusiveAction';
import { useForm } from './useForm';

/**
 * The `useForm` result for the capture's term. It adds `removeTerm()`, and `isRemembered`, which
 * is true while the values are the untouched term of an earlier capture.
 */
export function useTermForm(capture) {
  const { t } = useTranslation();
  const settings = useSettings();
  const store = useStore();
  const showDialog = useShowDialog();
  const [rememberedTerm] = useState(settings.term);

  function storeTerm(term) {
    return store.captures.updateRecord(capture.id, (stored) => setTerm(stored, term));
  }

  const form = useForm({
    getInitialValues: () => prefillTerm(capture, rememberedTerm) ?? createTermValues(capture),
    validateValues: validateTerm,
    saveValues: async (term) => {
      await store.settings.updateSettings({ term });
      await storeTerm(term);
    },
  });

  const [removeTerm] = useExclusiveAction(async () => {
    const isConfirmed = await showDialog({
      title: t('captureOptions.term.remove.title'),
      message: t('captureOptions.term.remove.message'),
      actions: [{ value: true, label: t('common.remove'), variant: 'destructive' }],
    });
    if (isConfirmed) {
      await storeTerm(null);
      form.closeScreen();
    }
  });

  return { ...form, isRemembered: form.values === rememberedTerm, removeTerm };
}
