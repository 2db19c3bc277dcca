import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { FormError } from '../form/FormError';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { LineInput } from './LineInput';

export function TitleCard({ form }) {
  const { t } = useTranslation();
  const { values, errors, originalDraft, setField } = form;

  return (
    <Card>
      <View style={styles.field}>
        <Text aria-hidden variant="badge" weight="regular" color="secondaryText">
          {t('editEvent.fields.title')}
        </Text>
        <LineInput
          variant="heading"
          label={t('editEvent.fields.title')}
          placeholder={t('editEvent.titlePlaceholder')}
          value={values.title}
          autoFocus={!originalDraft?.title}
          style={styles.input}
          onChange={(title) => setField('title', title)}
        />
        {errors.title && <FormError code={errors.title} style={styles.error} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  // The top padding overlaps the label, so that the touch target keeps its height.
  input: { marginTop: -spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  error: { paddingBottom: spacing.md },
});
