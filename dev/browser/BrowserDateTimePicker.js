import { useEffect, useRef } from 'react';

import { PICKER_LABEL_BY_MODE } from '../fakes/FakeDateTimePicker';
import './BrowserDateTimePicker.css';

// Without a maximum, the date input accepts six-digit years.
const MAX_DATE = '9999-12-31';

/** A <dialog> stays inside the focus trap of an open sheet, which a portal would leave. */
export function BrowserDateTimePicker({
  mode,
  value,
  accentColor,
  backgroundColor,
  colorScheme,
  doneLabel,
  onChange,
  onClose,
}) {
  const dialogRef = useRef(null);

  useEffect(() => {
    dialogRef.current.closedBy = 'any';
    dialogRef.current.showModal();
  }, []);

  function confirmValue(event) {
    event.preventDefault();
    onChange(event.currentTarget.elements.pickedValue.value);
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      className="date-time-picker"
      style={{ '--accent-color': accentColor, backgroundColor, colorScheme }}
      onClose={() => onClose()}
    >
      <form onSubmit={confirmValue}>
        <input
          required
          name="pickedValue"
          type={mode}
          max={mode === 'date' ? MAX_DATE : undefined}
          aria-label={PICKER_LABEL_BY_MODE[mode]}
          defaultValue={value}
        />
        <button style={{ color: backgroundColor }}>{doneLabel}</button>
      </form>
    </dialog>
  );
}
