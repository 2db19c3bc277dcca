import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { moveToDate } from '../../domain/dates';
import { useDraftDescription } from '../../hooks/useDraftDescription';
import { useEventFormatters } from '../../hooks/useEventFormatters';
import { radii } from '../../theme/metrics';
import { Touchable } from '../ui/Touchable';
import { BlockContent } from './BlockContent';
import { useGridMetrics } from './useGridMetrics';

const BLOCK_MARGIN = 1;
const BORDER_WIDTH = 1;
const BLOCK_PADDING = 3;
export const BLOCK_INSETS = 2 * (BLOCK_MARGIN + BORDER_WIDTH + BLOCK_PADDING);

/** One occurrence of a draft, with as many lines as fit `height`. It is dashed if unselected. */
export function EventBlock({ draft, occurrenceDate, tone, height, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatSlots, joinPhrases } = useEventFormatters();
  const { lineHeight } = useGridMetrics();
  const description = useDraftDescription({ ...draft, ...moveToDate(draft, occurrenceDate) });

  const lineCount = Math.max(1, Math.floor((height - BLOCK_INSETS) / lineHeight));
  const subtitle = draft.slotStatus === 'unknown' ? formatSlots(draft.slotCodes) : draft.location;
  const color = draft.selected ? tone.foreground : colors.secondaryText;
  const surfaceStyle = draft.selected
    ? { backgroundColor: tone.background, borderColor: tone.background }
    : { backgroundColor: colors.background, borderColor: color, borderStyle: 'dashed' };
  const selectionLabel = draft.selected ? null : t('review.timetable.notSelected');

  function openEditor() {
    const { id: draftId, captureId } = draft;
    navigation.navigate('EditEvent', { captureId, draftId, occurrenceDate });
  }

  return (
    <Touchable
      label={joinPhrases([description.fullLabel, selectionLabel])}
      style={[{ height }, styles.target, style]}
      onPress={openEditor}
    >
      <View style={[surfaceStyle, styles.surface]}>
        <BlockContent
          title={description.title}
          subtitle={subtitle}
          hasWarning={description.warnings.length > 0}
          color={color}
          lineCount={lineCount}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The grid sets the size: a larger target would cover the adjacent block.
  target: { minWidth: 0, minHeight: 0, padding: BLOCK_MARGIN },
  surface: {
    flex: 1,
    overflow: 'hidden',
    paddingVertical: BLOCK_PADDING,
    paddingLeft: BLOCK_PADDING,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.tile,
  },
});
