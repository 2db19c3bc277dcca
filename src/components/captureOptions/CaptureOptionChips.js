import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasTermDrafts } from '../../domain/schedule/term';
import { useFormatTimeZone } from '../../hooks/useFormatTimeZone';
import { spacing } from '../../theme/metrics';
import { ParticipantChip } from '../review/ParticipantChip';
import { OptionChip } from './OptionChip';
import { ReminderChip } from './ReminderChip';
import { SlotTimesChip } from './SlotTimesChip';
import { TermChip } from './TermChip';

export function CaptureOptionChips({ capture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimeZone = useFormatTimeZone();

  return (
    <View style={styles.chips}>
      <ParticipantChip capture={capture} />
      {hasTermDrafts(capture) && <TermChip capture={capture} />}
      <SlotTimesChip capture={capture} />
      <OptionChip
        icon={Globe}
        name={t('editEvent.timeZone.title')}
        value={formatTimeZone(capture.timeZone)}
        onPress={() => navigation.navigate('CaptureTimeZone', { captureId: capture.id })}
      />
      <ReminderChip capture={capture} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
