import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { canAddDraft } from '../../domain/drafts/editing';
import { MAX_EVENT_COUNT } from '../../domain/limits';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Names the limit in place of the button when the capture is full. */
export function AddEventButton({ capture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!canAddDraft(capture)) {
    return (
      <Text variant="secondary" color="secondaryText" align="center">
        {t('review.eventLimit', { maxCount: MAX_EVENT_COUNT })}
      </Text>
    );
  }
  return (
    <Button
      variant="plain"
      icon={Plus}
      label={t('review.addEvent')}
      onPress={() => navigation.navigate('EditEvent', { captureId: capture.id })}
    />
  );
}
