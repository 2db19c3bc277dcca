import { SectionList } from 'react-native';

import { screenListProps } from '../ui/ScreenContent';
import { ChangeHeading } from './ChangeHeading';
import { ChangeRow } from './ChangeRow';

const CHANGE_KINDS = ['added', 'changed', 'removed'];

/** Lists `changes` by kind. A checkbox calls `onChange(changeId, isChecked)`. */
export function ChangeList({ changes, checkedChanges, header, onChange }) {
  const sections = CHANGE_KINDS.map((kind) => ({
    key: kind,
    data: changes.filter((change) => change.kind === kind),
  }));

  return (
    <SectionList
      {...screenListProps}
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <ChangeHeading kind={section.key} count={section.data.length} />
      )}
      renderItem={({ item, index, section }) => (
        <ChangeRow
          change={item}
          isChecked={checkedChanges.includes(item)}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onChange={onChange}
        />
      )}
    />
  );
}
