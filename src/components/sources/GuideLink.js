import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';

export function GuideLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant="plain"
      label={t('sources.guideLink')}
      onPress={() => navigation.navigate('Guide')}
    />
  );
}
