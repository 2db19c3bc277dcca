import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCREEN_GUTTER } from '../../theme/metrics';
import { WeekPage } from './WeekPage';

// The current page and one on each side.
const MOUNTED_PAGE_COUNT = 3;

/** One swipeable page a week. `ref` is that of the FlatList. */
export function WeekPager({ ref, capture, weekStartDates, weekIndex, onWeekIndexChange }) {
  const { width: windowWidth } = useWindowDimensions();
  const [{ pageWidth, initialIndex }, setPageLayout] = useState({
    pageWidth: windowWidth,
    initialIndex: weekIndex,
  });

  // A new width remounts the list on the current week, whose offset has changed.
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.width !== pageWidth) {
      setPageLayout({ pageWidth: layout.width, initialIndex: weekIndex });
    }
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    onWeekIndexChange(Math.max(0, Math.round(contentOffset.x / pageWidth)));
  }

  return (
    <FlatList
      key={pageWidth}
      ref={ref}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={weekStartDates}
      keyExtractor={(weekStartDate) => weekStartDate}
      getItemLayout={(_, index) => ({ index, length: pageWidth, offset: index * pageWidth })}
      initialScrollIndex={initialIndex}
      initialNumToRender={MOUNTED_PAGE_COUNT}
      windowSize={MOUNTED_PAGE_COUNT}
      renderItem={({ item: weekStartDate, index }) => (
        <View aria-hidden={index !== weekIndex} style={[{ width: pageWidth }, styles.page]}>
          <WeekPage capture={capture} weekStartDate={weekStartDate} />
        </View>
      )}
      onLayout={handleLayout}
      onScroll={handleScroll}
    />
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SCREEN_GUTTER },
});
