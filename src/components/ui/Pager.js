import { useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MAX_CONTENT_WIDTH } from '../../theme/metrics';

function clampIndex(index, pages) {
  return Math.min(Math.max(index, 0), pages.length - 1);
}

/**
 * Pages that swipe horizontally. `pages` are unique strings, each given to `renderPage`. Only
 * `mountedPageCount` of them, around `pageIndex`, are mounted.
 */
export function Pager({
  pages,
  pageIndex,
  mountedPageCount = pages.length,
  renderPage,
  onPageIndexChange,
}) {
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  // The page that the list shows or, while `isScrollingToTargetRef` is set, is moving to.
  const targetIndexRef = useRef(pageIndex);
  const isScrollingToTargetRef = useRef(false);
  const [{ width, initialIndex }, setPageLayout] = useState({
    width: Math.min(windowWidth, MAX_CONTENT_WIDTH),
    initialIndex: pageIndex,
  });

  useEffect(() => {
    if (pageIndex !== targetIndexRef.current) {
      targetIndexRef.current = pageIndex;
      isScrollingToTargetRef.current = true;
      listRef.current.scrollToIndex({ index: pageIndex, animated: !isMotionReduced });
    }
  }, [pageIndex, isMotionReduced]);

  // A new width remounts the list on the current page, whose offset has changed.
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.width !== width) {
      setPageLayout({ width: layout.width, initialIndex: pageIndex });
    }
  }

  function handleDragStart() {
    isScrollingToTargetRef.current = false;
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    const index = clampIndex(Math.round(contentOffset.x / width), pages);
    if (index === targetIndexRef.current) {
      isScrollingToTargetRef.current = false;
    } else if (!isScrollingToTargetRef.current) {
      targetIndexRef.current = index;
      onPageIndexChange(index);
    }
  }

  return (
    <FlatList
      key={width}
      ref={listRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={pages}
      keyExtractor={(page) => page}
      getItemLayout={(_pages, index) => ({ length: width, offset: index * width, index })}
      initialScrollIndex={clampIndex(initialIndex, pages)}
      initialNumToRender={mountedPageCount}
      windowSize={mountedPageCount}
      renderItem={({ item, index }) => (
        <View aria-hidden={index !== pageIndex} style={{ width }}>
          {renderPage(item)}
        </View>
      )}
      onLayout={handleLayout}
      onScrollBeginDrag={handleDragStart}
      onScroll={handleScroll}
    />
  );
}
