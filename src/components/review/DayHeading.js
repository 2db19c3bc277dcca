import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { spacing } from '../../theme/metrics';
import { Text } from '../ui/Text';

export const DayHeading = memo(function DayHeading({ date }) {
  const { formatLongWeekday, formatLongDate } = useLocale();

  return (
    <Text role="heading" weight="bold" style={styles.heading}>
      {formatLongWeekday(date)}{' '}
      <Text variant="secondary" color="secondaryText">
        {formatLongDate(date)}
      </Text>
    </Text>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
