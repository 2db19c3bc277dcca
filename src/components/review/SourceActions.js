import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeleteCapture } from '../../hooks/useDeleteCapture';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useExtractAgain } from '../../hooks/useExtractAgain';
import { TextButton } from '../ui/TextButton';

export function SourceActions({ capture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const extractAgain = useExtractAgain(capture);
  const deleteCapture = useDeleteCapture();

  const [deleteAndGoBack] = useExclusiveAction(async () => {
    if (await deleteCapture(capture)) {
      navigation.goBack();
    }
  });

  return (
    <View style={styles.actions}>
      <TextButton label={t('review.source.extractAgain')} onPress={() => extractAgain()} />
      <TextButton color="error" label={t('review.source.delete')} onPress={deleteAndGoBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
