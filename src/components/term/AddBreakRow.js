import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { ThemedDateTimePicker } from '../ui/ThemedDateTimePicker';

/** Opens the date picker at `initialDate`, and passes the break's first day to `onAdd`. */
export function AddBreakRow({ initialDate, onAdd }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Plus}
        title={t('captureOptions.term.break.add')}
        titleColor="accent"
        value={t('captureOptions.term.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ThemedDateTimePicker
          mode="date"
          value={initialDate}
          onChange={onAdd}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
