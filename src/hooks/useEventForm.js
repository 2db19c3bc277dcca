import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { useStore } from '../context/StoreContext';
import { addManualDraft, editDraft, previewDraft } from '../domain/drafts/editing';
import { createFormValues, getFormValues, validateForm } from '../domain/drafts/form';
import { findDraft } from '../domain/drafts/updates';
import { useForm } from './useForm';

/**
 * The `useForm` result for a draft or, without `existingDraftId`, for a manual event. It adds
 * `draftId`, `originalDraft` (null for a manual event) and `editedDraft`, which Save would store.
 */
export function useEventForm(capture, existingDraftId) {
  const { createUuid } = useServices();
  const { defaultDurationMin } = useSettings();
  const store = useStore();
  const [originalDraft] = useState(() => findDraft(capture, existingDraftId));
  const [draftId] = useState(() => originalDraft?.id ?? createUuid());

  function getInitialValues() {
    return originalDraft === null
      ? createFormValues(capture, { nowMs: Date.now(), defaultDurationMin })
      : getFormValues(originalDraft, defaultDurationMin);
  }

  function saveValues(values) {
    const applyValues = originalDraft === null ? addManualDraft : editDraft;
    return store.captures.updateRecord(capture.id, (stored) =>
      applyValues(stored, draftId, values),
    );
  }

  const form = useForm({ getInitialValues, validateValues: validateForm, saveValues });
  const editedDraft = previewDraft(capture, draftId, form.values);

  return { ...form, draftId, originalDraft, editedDraft };
}
