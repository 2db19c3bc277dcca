import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { setDraftSelected } from '../../domain/drafts/selection';
import { useDraftDescription } from '../../hooks/useDraftDescription';
import { spacing } from '../../theme/metrics';
import { CardItem } from '../ui/CardItem';
import { Checkbox } from '../ui/Checkbox';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { DraftSummary } from './DraftSummary';

// The query cache keeps the identity of an unchanged draft, so only a changed row re-renders.
export const DraftRow = memo(function DraftRow({ draft, tone, isFirst, isLast, updateCapture }) {
  const navigation = useNavigation();
  const description = useDraftDescription(draft);

  function setSelected(isSelected) {
    updateCapture((capture) => setDraftSelected(capture, draft.id, isSelected));
  }

  function openEditor() {
    navigation.navigate('EditEvent', { captureId: draft.captureId, draftId: draft.id });
  }

  return (
    <CardItem isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <Checkbox
          label={description.shortLabel}
          isChecked={draft.selected}
          onChange={setSelected}
        />
        <Touchable label={description.fullLabel} style={styles.button} onPress={openEditor}>
          <DraftSummary description={description} dotColor={tone.foreground} />
          <Icon icon={ChevronRight} color="secondaryText" />
        </Touchable>
      </View>
    </CardItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
});
