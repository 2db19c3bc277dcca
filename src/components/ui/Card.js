import { Children } from 'react';
import { View } from 'react-native';

import { CardItem } from './CardItem';

/** A rounded surface with a divider between its children. */
export function Card({ children, ...props }) {
  const items = Children.toArray(children);

  return (
    <View {...props}>
      {items.map((item, index) => (
        <CardItem key={item.key} isFirst={index === 0} isLast={index === items.length - 1}>
          {item}
        </CardItem>
      ))}
    </View>
  );
}
