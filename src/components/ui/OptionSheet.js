import { Card } from './Card';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

/** A sheet that closes on choosing one of `options`: `{ value, label }`. */
export function OptionSheet({ ref, title, message, options, value, onChange }) {
  function selectValue(selectedValue) {
    onChange(selectedValue);
    ref.current.dismiss();
  }

  return (
    <Sheet ref={ref}>
      <SheetContent title={title} message={message}>
        <Card role="radiogroup">
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              label={option.label}
              isSelected={option.value === value}
              onSelect={() => selectValue(option.value)}
            />
          ))}
        </Card>
      </SheetContent>
    </Sheet>
  );
}
