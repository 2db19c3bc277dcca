import { StyleSheet, View } from 'react-native';

/** A day's share of the week's width: narrow if empty, and wider for each parallel block. */
export function DayColumn({ day, children }) {
  const allDayColumnCount = Math.min(day.allDayBlocks.length, 1);
  const columnCount = Math.max(allDayColumnCount, ...day.blocks.map((block) => block.columnCount));

  return <View style={[{ flexGrow: columnCount }, styles.column]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The basis fits a weekday's label.
  column: { flexBasis: 34, flexShrink: 1 },
});
