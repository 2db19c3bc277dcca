import { useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MAX_CONTENT_WIDTH } from '../../theme/metrics';

// Scroll offsets are rounded to physical pixels, so a page can rest off its exact position.
const PAGE_OFFSET_TOLERANCE = 1;

/** Pages that swipe horizontally. `pages` are unique strings, each given to `renderPage`. */
export function Pager({ pages, pageIndex, renderPage, onPageIndexChange }) {
  const windowDimensions = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const restingIndexRef = useRef(pageIndex);
  const [initialIndex] = useState(pageIndex);
  const [width, setWidth] = useState(Math.min(windowDimensions.width, MAX_CONTENT_WIDTH));

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: pageIndex * width, animated: !isMotionReduced });
  }, [pageIndex, width, isMotionReduced]);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const index = Math.round(contentOffset.x / width);
    const isAtRest = Math.abs(contentOffset.x - index * width) <= PAGE_OFFSET_TOLERANCE;
    if (isAtRest && index !== restingIndexRef.current) {
      restingIndexRef.current = index;
      onPageIndexChange(index);
    }
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={pages}
      keyExtractor={(page) => page}
      initialScrollIndex={initialIndex}
      getItemLayout={(_pages, index) => ({ length: width, offset: index * width, index })}
      renderItem={({ item, index }) => (
        <View aria-hidden={index !== pageIndex} style={{ width }}>
          {renderPage(item, index)}
        </View>
      )}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onScroll={handleScroll}
    />
  );
}
