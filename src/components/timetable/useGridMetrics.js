import { useWindowDimensions } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { MINUTES_PER_HOUR } from '../../domain/dates';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';

const HOUR_AXIS_WIDTH_24_HOUR = 28;
const HOUR_AXIS_WIDTH_12_HOUR = 38;
const MIN_HOUR_HEIGHT = 18;
const MAX_HOUR_HEIGHT = 132;
// The part of the window's height that the screen's header and footer leave to the grid.
const GRID_HEIGHT_RATIO = 0.46;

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
    const fittedHeight = (windowHeight * GRID_HEIGHT_RATIO) / (endHour - startHour);
    const hourHeight = Math.max(MIN_HOUR_HEIGHT, touchableHeight, fittedHeight);
    return Math.ceil(Math.min(hourHeight, MAX_HOUR_HEIGHT) * scale);
  }

  return {
    hourAxisWidth: (uses24HourClock ? HOUR_AXIS_WIDTH_24_HOUR : HOUR_AXIS_WIDTH_12_HOUR) * scale,
    lineHeight: textStyles.caption.lineHeight * scale,
    getHourHeight,
  };
}
