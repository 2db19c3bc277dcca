import { View } from 'react-native';

import { useGridMetrics } from './useGridMetrics';

/** A day's share of the week's width: narrow if empty, and wider for each parallel block. */
export function DayColumn({ day, children }) {
  const { emptyDayWidth } = useGridMetrics();
  const allDayColumnCount = Math.min(day.allDayBlocks.length, 1);
  const columnCount = Math.max(allDayColumnCount, ...day.blocks.map((block) => block.columnCount));

  return (
    <View style={{ flexBasis: emptyDayWidth, flexGrow: columnCount, flexShrink: 1 }}>
      {children}
    </View>
  );
}
