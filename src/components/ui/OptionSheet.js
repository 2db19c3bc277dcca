import { Card } from './Card';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

/** A sheet that closes on choosing one of `options`: `{ value, label, description, leading }`. */
export function OptionSheet({ ref, title, message, options, value, onChange }) {
  async function selectValue(selectedValue) {
    await ref.current.dismiss();
    onChange(selectedValue);
  }

  return (
    <Sheet ref={ref}>
      <SheetContent title={title} message={message}>
        <Card role="radiogroup">
          {options.map(({ value: optionValue, ...rowProps }) => (
            <OptionRow
              key={String(optionValue)}
              isSelected={optionValue === value}
              onSelect={() => selectValue(optionValue)}
              {...rowProps}
            />
          ))}
        </Card>
      </SheetContent>
    </Sheet>
  );
}
