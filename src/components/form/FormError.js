import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_NOTES_LENGTH, MAX_SERIES_YEAR_COUNT, MAX_TITLE_LENGTH } from '../../domain/limits';
import { FieldError } from '../ui/FieldError';
import { ErrorViewsContext } from './ErrorViewsContext';

const LIMITS_BY_ERROR_CODE = {
  title_too_long: MAX_TITLE_LENGTH,
  notes_too_long: MAX_NOTES_LENGTH,
  range_too_long: MAX_SERIES_YEAR_COUNT,
};

/** The message of a validation error, which the enclosing FormScreen can scroll to. */
export function FormError({ code, style }) {
  const { t } = useTranslation();
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef(null);

  useEffect(() => {
    const view = viewRef.current;
    errorViews.add(view);
    return () => errorViews.delete(view);
  }, [errorViews]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <FieldError message={t(`editEvent.errors.${code}`, { limit: LIMITS_BY_ERROR_CODE[code] })} />
    </View>
  );
}
