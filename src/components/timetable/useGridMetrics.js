import { useWindowDimensions } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { MINUTES_PER_HOUR } from '../../domain/dates';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';

const HOUR_AXIS_WIDTH_24_HOUR = 28;
const HOUR_AXIS_WIDTH_12_HOUR = 38;
const EMPTY_DAY_WIDTH = 28;
const MIN_HOUR_HEIGHT = 18;
const MAX_HOUR_HEIGHT = 132;
const MIN_GRID_HEIGHT = 380;
// Approximate height of the safe areas, the headers and the footer.
const RESERVED_HEIGHT = 490;

/** Returns the dimensions of the timetable in points, scaled with its text. */
export function useGridMetrics() {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const { uses24HourClock } = useLocale();
  const scale = Math.max(1, Math.min(fontScale, COMPACT_MAX_FONT_SCALE));

  /** Fits the week's hours on the screen, unless its shortest block needs a larger target. */
  function getHourHeight({ days, startHour, endHour }) {
    const blockMinuteCounts = days
      .flatMap((day) => day.blocks)
      .map((block) => block.endMinute - block.startMinute);
    const touchableHeight = (MIN_TOUCH_SIZE * MINUTES_PER_HOUR) / Math.min(...blockMinuteCounts);
    const gridHeight = Math.max(MIN_GRID_HEIGHT, windowHeight - RESERVED_HEIGHT);
    const fittedHeight = gridHeight / (endHour - startHour);
    const hourHeight = Math.max(MIN_HOUR_HEIGHT, touchableHeight, fittedHeight);
    return Math.ceil(Math.min(hourHeight, MAX_HOUR_HEIGHT) * scale);
  }

  return {
    hourAxisWidth: (uses24HourClock ? HOUR_AXIS_WIDTH_24_HOUR : HOUR_AXIS_WIDTH_12_HOUR) * scale,
    emptyDayWidth: EMPTY_DAY_WIDTH * scale,
    lineHeight: textStyles.caption.lineHeight * scale,
    getHourHeight,
  };
}
