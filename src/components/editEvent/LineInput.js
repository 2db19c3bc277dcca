import { useState } from 'react';

import { TextInput } from '../ui/TextInput';

const MAX_UNWRAPPED_LENGTH = 28;

/** An input for text without line breaks. It wraps if its initial `value` is long. */
export function LineInput({ value, onChange, ...props }) {
  // Changing `multiline` later would replace the native view, which loses the focus.
  const [isWrapped] = useState(value.length > MAX_UNWRAPPED_LENGTH);

  return (
    <TextInput
      multiline={isWrapped}
      value={value}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      textAlignVertical="center"
      onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
      {...props}
    />
  );
}
