import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';

import { getSlotKind, listSlotCodes } from '../../domain/schedule/slots';
import { OptionChip } from './OptionChip';

/** Renders nothing for a capture without slot codes. */
export function SlotTimesChip({ capture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codes = listSlotCodes(capture);

  if (codes.length === 0) {
    return null;
  }
  const kind = getSlotKind(codes);
  const needsAnswer = capture.drafts.some((draft) => draft.slotStatus === 'unknown');
  return (
    <OptionChip
      icon={ListOrdered}
      name={t(`captureOptions.slots.${kind}.title`)}
      value={needsAnswer ? null : t(`captureOptions.slots.${kind}.count`, { count: codes.length })}
      prompt={t(`captureOptions.slots.${kind}.prompt`)}
      onPress={() => navigation.navigate('SlotTimes', { captureId: capture.id })}
    />
  );
}
