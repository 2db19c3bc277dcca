import Svg, { Rect } from 'react-native-svg';

// The drawing shows a printed page, so its colours are the same in light and dark.
const PAGE_COLOR = '#FCFAF2';
const HEADER_COLOR = '#3D4454';
const CELL_COLORS = ['#EEEBE0', '#F8D9C2', '#DDD1F5', '#C7DBF7', '#CDE8DF'];
// Each number is an index into CELL_COLORS.
const CELL_ROWS = [
  [0, 1, 2, 0, 0],
  [0, 0, 2, 1, 0],
  [1, 3, 2, 4, 0],
  [3, 0, 2, 0, 4],
];

export function TimetableIllustration({ width, height = width }) {
  return (
    <Svg width={width} height={height} viewBox="0 0 100 100" preserveAspectRatio="none">
      <Rect width={100} height={100} rx={4} fill={PAGE_COLOR} />
      <Rect x={6} y={8} width={88} height={9} rx={1} fill={HEADER_COLOR} />
      {CELL_ROWS.flatMap((row, rowIndex) =>
        row.map((colorIndex, columnIndex) => (
          <Rect
            key={`${rowIndex}-${columnIndex}`}
            x={6 + columnIndex * 17.8}
            y={20 + rowIndex * 18.6}
            width={16.8}
            height={17}
            rx={1}
            fill={CELL_COLORS[colorIndex]}
          />
        )),
      )}
    </Svg>
  );
}
