import { getToneForId } from '../getToneForId';
import { themes } from '../themes';

const MIN_CONTRAST_RATIO = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(foreground, background) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(foregrounds, backgrounds) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter(
      ([foreground, background]) =>
        calculateContrastRatio(foreground, background) < MIN_CONTRAST_RATIO,
    );
}

describe.each(Object.values(themes))('$colorScheme theme', ({ colors, tones }) => {
  const plainBackgrounds = [colors.surface, colors.input, ...colors.background];

  it('has 4.5:1 contrast for text on every background and tint', () => {
    const tints = Object.values(tones).map((tone) => tone.tint);
    expect(
      findLowContrastPairs([colors.text, colors.textSecondary], [...plainBackgrounds, ...tints]),
    ).toEqual([]);
  });

  it.each(Object.entries(tones))('has 4.5:1 contrast for the %s tone', (_, { color, tint }) => {
    expect(findLowContrastPairs([color], [...plainBackgrounds, tint, colors.onTone])).toEqual([]);
  });
});

describe('getToneForId', () => {
  it('distributes ids over 6 tones, excluding danger and neutral', () => {
    const toneNames = Array.from({ length: 60 }, (_, index) => getToneForId(`project-${index}`));
    expect(new Set(toneNames)).toEqual(
      new Set(['primary', 'violet', 'pink', 'success', 'warning', 'teal']),
    );
  });
});
