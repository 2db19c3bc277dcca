import { FlatList } from 'react-native';

import { CardItem } from '../ui/CardItem';
import { screenListProps } from '../ui/ScreenContent';

/** A virtualised card with one `renderRow(record)` for each of `records`, which have an `id`. */
export function SourceList({ records, renderRow, ...listProps }) {
  return (
    <FlatList
      data={records}
      renderItem={({ item, index }) => (
        <CardItem isFirst={index === 0} isLast={index === records.length - 1}>
          {renderRow(item)}
        </CardItem>
      )}
      {...screenListProps}
      {...listProps}
    />
  );
}
