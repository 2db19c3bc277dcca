import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeDescription } from '../../hooks/useChangeDescription';
import { spacing } from '../../theme/metrics';
import { CardItem } from '../ui/CardItem';
import { Checkbox } from '../ui/Checkbox';
import { Text } from '../ui/Text';
import { ValueDifference } from './ValueDifference';

export const ChangeRow = memo(function ChangeRow({ change, isChecked, isFirst, isLast, onChange }) {
  const { t } = useTranslation();
  const { title, details, differences, label } = useChangeDescription(change);
  const overwritesEdit = change.overwrittenFields.length > 0;

  return (
    <CardItem isFirst={isFirst} isLast={isLast}>
      <Checkbox
        label={t(`revision.labels.${overwritesEdit ? 'overwriting' : change.kind}`, { label })}
        isChecked={isChecked}
        onChange={(value) => onChange(change.id, value)}
      >
        <View style={styles.body}>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {details.length > 0 && (
            <Text variant="secondary" color="secondaryText">
              {details.join(' · ')}
            </Text>
          )}
          {differences.map(({ field, previous, next }) => (
            <ValueDifference key={field} previous={previous} next={next} />
          ))}
          {overwritesEdit && (
            <Text variant="secondary" weight="medium" color="warning">
              {t('revision.overwritesEdit')}
            </Text>
          )}
        </View>
      </Checkbox>
    </CardItem>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.md },
});
