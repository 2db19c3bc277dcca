import { useRef } from 'react';

import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';

/** A card row that shows the selected one of `options`, and opens a sheet to change it. */
export function SelectRow({ icon, title, message, options, value, onChange }) {
  const sheetRef = useRef(null);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.label}
        onPress={() => sheetRef.current.present()}
      />
      <OptionSheet
        ref={sheetRef}
        title={title}
        message={message}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
