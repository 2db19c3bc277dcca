import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useExclusiveAction } from './useExclusiveAction';

function hasErrors(errors) {
  return Object.keys(errors).length > 0;
}

function omitRequiredErrors(errors) {
  const entries = Object.entries(errors);
  return Object.fromEntries(entries.filter(([, code]) => !code.endsWith('_required')));
}

/**
 * The state of a screen that stores its values on Save, and then closes. `validateValues` maps
 * fields to error codes; a `*_required` code is withheld from `errors` until a submit is rejected.
 * `submitForm` optionally takes `{ submittedValues, onSaved }`, to store other values at once.
 */
export function useForm({ getInitialValues, validateValues, saveValues }) {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);
  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
  const skipDiscardConfirmation = useDiscardConfirmation(isDirty);
  const errors = validateValues(values);

  function closeScreen() {
    skipDiscardConfirmation();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const [submitForm] = useExclusiveAction(async ({ submittedValues = values, onSaved } = {}) => {
    if (hasErrors(validateValues(submittedValues))) {
      setRejectedSubmitCount((count) => count + 1);
      return;
    }
    await saveValues(submittedValues);
    haptics.playSuccess();
    closeScreen();
    onSaved?.();
  });

  return {
    values,
    errors: rejectedSubmitCount > 0 ? errors : omitRequiredErrors(errors),
    isDirty,
    isValid: !hasErrors(errors),
    rejectedSubmitCount,
    setValues,
    setField: (name, value) => setValues((current) => ({ ...current, [name]: value })),
    submitForm,
    closeScreen,
  };
}
