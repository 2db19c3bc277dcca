import { themes } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLOR_NAMES = ['text', 'secondaryText', 'accent', 'warning', 'success', 'error'];

// Relative luminance as WCAG 2 defines it.
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('$colorScheme theme', ({ colors, tones }) => {
  it.each([
    ...TEXT_COLOR_NAMES.map((name) => [name, 'background']),
    ...TEXT_COLOR_NAMES.map((name) => [name, 'card']),
    ['text', 'divider'],
    ['error', 'divider'],
    ['text', 'raised'],
    ['onAccent', 'accent'],
    ['onError', 'error'],
    ['onToast', 'toast'],
    ['toastAction', 'toast'],
  ])('gives %s on %s a contrast of 4.5:1 or more', (foregroundName, backgroundName) => {
    const ratio = computeContrastRatio(colors[foregroundName], colors[backgroundName]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(Object.entries(tones))('gives the %s tone a contrast of 4.5:1 or more', (_name, tone) => {
    const ratio = computeContrastRatio(tone.foreground, tone.background);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
