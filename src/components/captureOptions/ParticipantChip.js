import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { OptionChip } from './OptionChip';

/** Shows whose row of a roster was read, and changes it. Renders nothing for other captures. */
export function ParticipantChip({ capture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (capture.participantNames.length === 0) {
    return null;
  }
  return (
    <OptionChip
      icon={UserRound}
      name={t('review.participant.title')}
      value={capture.participantName}
      prompt={t('review.participant.choose')}
      onPress={() => navigation.navigate('Participant', { captureId: capture.id })}
    />
  );
}
