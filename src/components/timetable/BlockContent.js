import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Icon } from '../ui/Icon';
import { GridText } from './GridText';

// A line can break after a Han character or after a word.
const BREAK_UNIT_PATTERN = /[\u4E00-\u9FFF]|[^\s\u4E00-\u9FFF]+/g;

/** Fills `lineCount` lines. The title's first line has priority, then the warning icon. */
export function BlockContent({ title, subtitle, hasWarning, color, lineCount }) {
  const isIconShown = hasWarning && lineCount > 1;
  const textLineCount = isIconShown ? lineCount - 1 : lineCount;
  const isSubtitleShown = Boolean(subtitle) && textLineCount > 1;
  const maxTitleLineCount = isSubtitleShown ? textLineCount - 1 : textLineCount;
  // With at most one line a word, a last word wider than the block is ellipsised and not split.
  const breakUnitCount = title.match(BREAK_UNIT_PATTERN)?.length ?? 1;

  return (
    <>
      <GridText
        weight="semibold"
        numberOfLines={Math.min(maxTitleLineCount, breakUnitCount)}
        style={{ color }}
      >
        {title}
      </GridText>
      {isSubtitleShown && (
        <GridText numberOfLines={1} style={{ color }}>
          {subtitle}
        </GridText>
      )}
      {isIconShown && <Icon icon={TriangleAlert} size="xs" color="warning" />}
    </>
  );
}
