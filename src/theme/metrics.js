export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 8, card: 12, sheet: 20, full: 999 };

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24 };

export const SCREEN_GUTTER = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const TRANSITION_DURATION_MS = 200;

// Font scale limit for text in a space that cannot grow, such as the header or the timetable.
export const COMPACT_MAX_FONT_SCALE = 1.3;
