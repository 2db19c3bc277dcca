import { View } from 'react-native';

import { useGridMetrics } from './useGridMetrics';

// Keeps the only busy day of a week from taking all of the spare width.
const MIN_FLEX_GROW = 0.3;

/** A day's share of the week's width: narrow if empty, and wider for each parallel block. */
export function DayColumn({ day, children }) {
  const { emptyDayWidth } = useGridMetrics();
  const allDayColumnCount = Math.min(day.allDayBlocks.length, 1);
  const columnCount = Math.max(allDayColumnCount, ...day.blocks.map((block) => block.columnCount));
  const flexGrow = Math.max(columnCount, MIN_FLEX_GROW);

  return <View style={{ flexBasis: emptyDayWidth, flexGrow, flexShrink: 1 }}>{children}</View>;
}
