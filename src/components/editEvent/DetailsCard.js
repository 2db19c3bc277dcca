import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { FormError } from '../form/FormError';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { TextInput } from '../ui/TextInput';
import { LineInput } from './LineInput';

// Centres the first line of text on the icon tile.
const INPUT_PADDING = 15;

function InputRow({ icon, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <IconTile icon={icon} />
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

export function DetailsCard({ form }) {
  const { t } = useTranslation();
  const { values, errors, setField } = form;

  return (
    <Card>
      <InputRow icon={MapPin}>
        <LineInput
          label={t('editEvent.fields.location')}
          placeholder={t('editEvent.fields.location')}
          value={values.location}
          style={styles.input}
          onChange={(location) => setField('location', location)}
        />
      </InputRow>
      <InputRow icon={NotebookPen}>
        <TextInput
          multiline
          label={t('editEvent.fields.notes')}
          placeholder={t('editEvent.fields.notes')}
          value={values.notes}
          style={[styles.input, styles.notes]}
          onChangeText={(notes) => setField('notes', notes)}
        />
        {errors.notes && <FormError code={errors.notes} style={styles.error} />}
      </InputRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  tile: { paddingVertical: spacing.sm },
  body: { flex: 1 },
  input: { flexGrow: 1, paddingTop: INPUT_PADDING, paddingBottom: INPUT_PADDING },
  notes: { minHeight: 96 },
  error: { paddingVertical: spacing.md },
});
