import { useTheme } from '../context/ThemeContext';
import { assignColorIndexes } from '../domain/drafts/listing';
import { EVENT_TONE_NAMES } from '../theme/colors';

/** Returns `getEventTone(draft)`, which gives the `{ foreground, background }` of its title. */
export function useEventTones(drafts) {
  const { tones } = useTheme();
  const colorIndexes = assignColorIndexes(drafts, EVENT_TONE_NAMES.length);

  return (draft) => tones[EVENT_TONE_NAMES[colorIndexes.get(draft.id)]];
}
