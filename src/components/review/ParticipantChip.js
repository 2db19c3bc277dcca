import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';

/** Shows whose row of a roster was read, and changes it. Renders nothing for other captures. */
export function ParticipantChip({ capture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = capture.participantName ?? t('review.participant.choose');

  if (capture.participantNames.length === 0) {
    return null;
  }
  return (
    <Chip
      icon={UserRound}
      label={name}
      tone={capture.participantName === null ? 'warning' : undefined}
      accessibilityLabel={t('common.labelledValue', {
        label: t('review.participant.title'),
        value: name,
      })}
      onPress={() => navigation.navigate('Participant', { captureId: capture.id })}
    />
  );
}
