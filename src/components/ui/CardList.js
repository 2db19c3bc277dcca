import { FlatList } from 'react-native';

import { CardItem } from './CardItem';
import { screenListProps } from './ScreenContent';

/** A virtualised Card, within a screen's gutters, with one `renderRow(item)` for each of `items`. */
export function CardList({ items, renderRow, ...listProps }) {
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <CardItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardItem>
      )}
      {...screenListProps}
      {...listProps}
    />
  );
}
