import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../components/sources/OfflineBanner';
import { Button } from '../components/ui/Button';
import { FieldError } from '../components/ui/FieldError';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TextInput } from '../components/ui/TextInput';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useShowToast } from '../context/ToastContext';
import { MAX_TEXT_LENGTH } from '../domain/limits';
import { countCodePoints } from '../domain/text';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { useImportPastedText } from '../hooks/useImportPastedText';
import { radii, SCREEN_GUTTER, spacing } from '../theme/metrics';

export function PasteTextScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [text, setText] = useState('');

  const hasText = text.trim() !== '';
  const lengthValues = { length: countCodePoints(text), maxLength: MAX_TEXT_LENGTH };
  const isTooLong = lengthValues.length > MAX_TEXT_LENGTH;
  const skipDiscardConfirmation = useDiscardConfirmation(hasText);

  const [pasteClipboardText] = useExclusiveAction(async () => {
    const clipboardText = await clipboard.readText();
    if (clipboardText === '') {
      showToast({ message: t('paste.emptyClipboard'), isError: true });
      return;
    }
    setText(hasText ? `${text}\n${clipboardText}` : clipboardText);
  });

  const { importText, isImporting } = useImportPastedText((captureId) => {
    skipDiscardConfirmation();
    navigation.replace('Extracting', { captureId });
  });

  const footer = (
    <Button
      icon={ScanText}
      label={t('paste.extract')}
      disabled={!hasText || isTooLong}
      isLoading={isImporting}
      onPress={() => importText(text)}
    />
  );

  return (
    <Screen title={t('paste.title')} footer={footer}>
      <View style={styles.content}>
        <OfflineBanner />
        <View style={[{ backgroundColor: colors.card }, styles.card]}>
          <TextInput
            multiline
            label={t('paste.fieldLabel')}
            placeholder={t('paste.placeholder')}
            value={text}
            autoCorrect={false}
            style={styles.input}
            onChangeText={setText}
          />
          <View style={styles.toolbar}>
            <Button
              variant="tinted"
              size="small"
              icon={ClipboardPaste}
              label={t('paste.paste')}
              onPress={pasteClipboardText}
            />
            <Text variant="secondary" color={isTooLong ? 'error' : 'secondaryText'}>
              {t('paste.characterCount', lengthValues)}
            </Text>
          </View>
        </View>
        {isTooLong && <FieldError message={t('paste.tooLong', lengthValues)} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xs },
  card: { flex: 1, borderRadius: radii.card },
  input: { flex: 1, padding: spacing.lg, paddingTop: spacing.lg },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
});
