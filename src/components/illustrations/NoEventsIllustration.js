import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const CELL_X_POSITIONS = [28, 62, 96];
const CELL_Y_POSITIONS = [50, 82];

/** A calendar page with empty cells, under a magnifying glass. */
export function NoEventsIllustration() {
  const { colors, tones } = useTheme();

  return (
    <Svg width={176} height={144} viewBox="0 0 176 144" fill="none" strokeLinecap="round">
      <Rect x={16} y={10} width={120} height={110} rx={16} fill={colors.card} />
      <Path d="M16 38V26a16 16 0 0 1 16-16h88a16 16 0 0 1 16 16v12z" fill={colors.divider} />
      <Path d="M48 4v16M104 4v16" stroke={colors.secondaryText} strokeWidth={6} />
      {CELL_Y_POSITIONS.flatMap((y) =>
        CELL_X_POSITIONS.map((x) => (
          <Rect
            key={`${x}-${y}`}
            x={x}
            y={y}
            width={28}
            height={26}
            rx={6}
            stroke={colors.switchTrack}
            strokeWidth={1.5}
            strokeDasharray="3 4"
          />
        )),
      )}
      <Line x1={147} y1={119} x2={165} y2={137} stroke={colors.accent} strokeWidth={9} />
      <Circle
        cx={126}
        cy={98}
        r={28}
        fill={tones.accent.background}
        stroke={colors.accent}
        strokeWidth={6}
      />
      <Path d="M110 96a16 16 0 0 1 14-14" stroke={colors.accent} strokeWidth={3} />
    </Svg>
  );
}
