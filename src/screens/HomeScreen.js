import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { ScreenContent } from '../components/ui/ScreenContent';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('common.appName')} headerLeft={null}>
      <ScreenContent>
        <Button label={t('paste.title')} onPress={() => navigation.navigate('PasteText')} />
      </ScreenContent>
    </Screen>
  );
}
