import CircleX from 'lucide-react-native/icons/circle-x';

import { DateTimeField } from '../ui/DateTimeField';
import { FormRow } from './FormRow';
import { RowButton } from './RowButton';

/** A row with one date. `clearLabel` adds a button that changes the date to null. */
export function DateRow({ icon, title, errorCode, clearLabel, ...fieldProps }) {
  const { value, onChange } = fieldProps;

  return (
    <FormRow icon={icon} title={title} errorCode={errorCode}>
      <DateTimeField mode="date" label={title} hasError={Boolean(errorCode)} {...fieldProps} />
      {Boolean(clearLabel) && value !== null && (
        <RowButton icon={CircleX} label={clearLabel} onPress={() => onChange(null)} />
      )}
    </FormRow>
  );
}
