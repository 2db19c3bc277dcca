import { clearSlot, getTimesFromStart, listSlots } from '../../domain/schedule/slotForm';
import { Card } from '../ui/Card';
import { SlotRow } from './SlotRow';

export function SlotsCard({ form, codes, clearAction }) {
  const { values, errors, setValues, setField } = form;
  const slots = listSlots(codes, values);

  return (
    <Card>
      {slots.map((slot, index) => (
        <SlotRow
          key={slot.code}
          slot={slot}
          errorCode={errors[index]}
          clearAction={clearAction}
          onStartChange={(time) => setField(slot.code, getTimesFromStart(slot, time, slots))}
          onChange={(times) => setField(slot.code, times)}
          onClear={() => setValues(clearSlot(values, slot.code))}
        />
      ))}
    </Card>
  );
}
