import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { listSeriesDates } from '../../domain/drafts/editing';
import { setFormDateSkipped } from '../../domain/drafts/form';
import { spacing } from '../../theme/metrics';
import { CardList } from '../ui/CardList';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Fills a sheet of full height, so that the sheet does not grow while it opens.
const INITIAL_ROW_COUNT = 24;

function SeriesDateRow({ date, status, onToggle }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useLocale();
  const isIncluded = status === 'included';
  const canToggle = status !== 'excluded_by_term';
  const dateLabel = formatWeekdayDate(date);
  const statusLabel = t(`editEvent.skippedDates.labelsByStatus.${status}`);
  const label = t('common.labelledValue', { label: statusLabel, value: dateLabel });

  const content = (
    <>
      <Text color={isIncluded ? 'text' : 'secondaryText'} style={!isIncluded && styles.excluded}>
        {dateLabel}
      </Text>
      <Text
        variant="secondary"
        weight={canToggle ? 'semibold' : 'regular'}
        color={canToggle ? 'accent' : 'secondaryText'}
      >
        {statusLabel}
      </Text>
    </>
  );

  return canToggle ? (
    <Touchable label={label} style={styles.row} onPress={onToggle}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

export function SeriesDateList({ capture, form }) {
  const { haptics } = useServices();
  const { values, draftId, setValues } = form;
  const seriesDates = listSeriesDates(capture, draftId, values);

  function toggleDate({ date, status }) {
    haptics.playSelection();
    setValues(setFormDateSkipped(values, date, status === 'included'));
  }

  return (
    <CardList
      nestedScrollEnabled
      items={seriesDates}
      keyExtractor={({ date }) => date}
      initialNumToRender={INITIAL_ROW_COUNT}
      alwaysBounceVertical={false}
      style={styles.list}
      contentContainerStyle={null}
      renderRow={(item) => <SeriesDateRow {...item} onToggle={() => toggleDate(item)} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  excluded: { textDecorationLine: 'line-through' },
});
