import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasTermDrafts } from '../../domain/schedule/term';
import { useFormatTimeZone } from '../../hooks/useFormatTimeZone';
import { SCREEN_GUTTER } from '../../theme/metrics';
import { ChipRow } from '../ui/ChipRow';
import { OptionChip } from './OptionChip';
import { ParticipantChip } from './ParticipantChip';
import { ReminderChip } from './ReminderChip';
import { SlotTimesChip } from './SlotTimesChip';
import { TermChip } from './TermChip';

export function CaptureOptionChips({ capture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimeZone = useFormatTimeZone();

  return (
    <ChipRow style={styles.chips}>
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
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SCREEN_GUTTER },
});
