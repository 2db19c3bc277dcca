import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { OptionRow } from '../ui/OptionRow';
import { QueryFallback } from '../ui/QueryFallback';
import { CalendarAccessState } from './CalendarAccessState';

/** The writable calendars of `accessQuery`, or the reason why there are none. */
export function CalendarList({ accessQuery, selectedId, onSelect }) {
  const { t } = useTranslation();

  if (!accessQuery.data) {
    return <QueryFallback query={accessQuery} />;
  }
  const { permissionStatus, calendars } = accessQuery.data;
  if (calendars.length === 0) {
    return <CalendarAccessState permissionStatus={permissionStatus} />;
  }
  return (
    <Card role="radiogroup" aria-label={t('calendar.picker.title')}>
      {calendars.map(({ id, title, sourceName, color }) => (
        <OptionRow
          key={id}
          label={title}
          description={sourceName === title ? null : sourceName}
          leading={<View style={[{ backgroundColor: color }, styles.colorDot]} />}
          isSelected={id === selectedId}
          onSelect={() => onSelect(id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  colorDot: { width: 14, height: 14, borderRadius: radii.full },
});
