import { SectionList, StyleSheet } from 'react-native';

import { groupDraftsByDay } from '../../domain/drafts/listing';
import { useUpdateCapture } from '../../hooks/useCapture';
import { useEventTones } from '../../hooks/useEventTones';
import { spacing } from '../../theme/metrics';
import { screenListProps } from '../ui/ScreenContent';
import { AddEventButton } from './AddEventButton';
import { DayHeading } from './DayHeading';
import { DraftRow } from './DraftRow';

// A day takes two cells beside its rows, so this fills a tablet even with one event a day.
const INITIAL_CELL_COUNT = 30;

/** The capture's drafts by day, below a `header` that scrolls with them. */
export function DraftList({ capture, header }) {
  const updateCapture = useUpdateCapture(capture.id);
  const getEventTone = useEventTones(capture.drafts);
  const sections = groupDraftsByDay(capture.drafts).map(({ date, drafts }) => ({
    key: date,
    data: drafts,
  }));

  return (
    <SectionList
      {...screenListProps}
      sections={sections}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListFooterComponent={<AddEventButton capture={capture} />}
      ListFooterComponentStyle={styles.footer}
      renderSectionHeader={({ section }) => <DayHeading date={section.key} />}
      renderItem={({ item: draft, index, section }) => (
        <DraftRow
          draft={draft}
          tone={getEventTone(draft)}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          updateCapture={updateCapture}
        />
      )}
      initialNumToRender={INITIAL_CELL_COUNT}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
