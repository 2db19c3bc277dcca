import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';

import { useSourcePicker } from '../../hooks/useSourcePicker';
import { sourceKindStyles } from '../sources/sourceKindStyles';
import { Button } from '../ui/Button';

/** Offers other ways to add a schedule whose source cannot be read. */
export function OtherSourceActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPicker, busyPickerName } = useSourcePicker((captureId) =>
    navigation.replace('Extracting', { captureId }),
  );

  return (
    <>
      <Button
        icon={sourceKindStyles.image.icon}
        label={t('sources.useScreenshot')}
        isLoading={busyPickerName !== null}
        onPress={() => openPicker('pickImage')}
      />
      <Button
        variant="tinted"
        icon={ClipboardPaste}
        label={t('extracting.pasteInstead')}
        onPress={() => navigation.replace('PasteText')}
      />
    </>
  );
}
