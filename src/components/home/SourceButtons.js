import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PDF_PAGE_COUNT } from '../../domain/limits';
import { spacing } from '../../theme/metrics';
import { sourceKindStyles } from '../sources/sourceKindStyles';
import { IconButton } from '../ui/IconButton';
import { SourceButton } from './SourceButton';

/** Takes the result of `useSourcePicker`. */
export function SourceButtons({ openPicker, busyPickerName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getPickerProps(pickerName) {
    return { isBusy: busyPickerName === pickerName, onPress: () => openPicker(pickerName) };
  }

  return (
    <View style={styles.grid}>
      <SourceButton
        isPrimary
        icon={Camera}
        title={t('home.sources.photo.title')}
        subtitle={t('home.sources.photo.subtitle')}
        {...getPickerProps('takePhoto')}
      >
        <IconButton
          icon={Images}
          size="md"
          color="onAccent"
          label={t('sources.chooseFromLibrary')}
          onPress={() => openPicker('pickImage')}
        />
      </SourceButton>
      <SourceButton
        {...sourceKindStyles.image}
        title={t('home.sources.screenshot.title')}
        subtitle={t('home.sources.screenshot.subtitle')}
        {...getPickerProps('pickImage')}
      />
      <SourceButton
        {...sourceKindStyles.pdf}
        title={t('home.sources.pdf.title')}
        subtitle={t('home.sources.pdf.subtitle', { maxPageCount: MAX_PDF_PAGE_COUNT })}
        {...getPickerProps('pickPdf')}
      />
      <SourceButton
        icon={ClipboardPaste}
        tone={sourceKindStyles.text.tone}
        title={t('home.sources.text.title')}
        subtitle={t('home.sources.text.subtitle')}
        onPress={() => navigation.navigate('PasteText')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
