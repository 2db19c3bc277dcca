import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { listTimeZoneOptions, searchTimeZoneOptions } from '../../domain/timeZoneOptions';
import { NAMES_BY_TIME_ZONE, SUGGESTED_ZONES_BY_LANGUAGE } from '../../locales/timeZoneNames';
import { spacing } from '../../theme/metrics';
import { FormHint } from '../form/FormHint';
import { StatusIllustration } from '../illustrations/StatusIllustration';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { TimeZoneRow } from './TimeZoneRow';

/** A screen that lists `selectedZone` and the device's zone first. `hint` is optional. */
export function TimeZonePicker({ selectedZone, hint, onSelect }) {
  const { t } = useTranslation();
  const { timeZone: deviceZone, language } = useLocale();
  const [query, setQuery] = useState('');
  const [epochMs] = useState(Date.now);
  const [allOptions] = useState(() =>
    listTimeZoneOptions({
      epochMs,
      pinnedZones: [selectedZone, deviceZone, ...SUGGESTED_ZONES_BY_LANGUAGE[language]],
      namesByTimeZone: NAMES_BY_TIME_ZONE,
    }),
  );
  const options = searchTimeZoneOptions(allOptions, query);

  const emptyState = (
    <EmptyState
      illustration={<StatusIllustration icon={Globe} tone="accent" />}
      title={t('editEvent.timeZone.emptyTitle')}
      message={t('editEvent.timeZone.emptyMessage')}
    />
  );

  return (
    <Screen title={t('editEvent.timeZone.title')}>
      <SearchField
        label={t('editEvent.timeZone.search')}
        value={query}
        isAboveList
        onChange={setQuery}
      />
      <CardList
        role="radiogroup"
        items={options}
        keyExtractor={({ timeZone }) => timeZone}
        ListHeaderComponent={hint && query === '' ? <FormHint>{hint}</FormHint> : null}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={emptyState}
        renderRow={(option) => (
          <TimeZoneRow
            option={option}
            query={query}
            epochMs={epochMs}
            isSelected={option.timeZone === selectedZone}
            onSelect={() => onSelect(option.timeZone)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
