import { applyOpacity, getTint, themes, type ColorToken } from './theme';

const LAYERS: ColorToken[] = ['layer0', 'layer1', 'layer2', 'layerPressed'];
const ACCENTS: ColorToken[] = [
  'selection',
  'statusTodo',
  'statusInProgress',
  'statusReview',
  'statusDone',
  'statusLocked',
  'statusOverdue',
  'statusCritical',
  'statusWarning',
];
const TEXT_COLORS: ColorToken[] = [
  'foregroundHigh',
  'foregroundMedium',
  'foregroundLow',
  ...ACCENTS,
];

function readChannel(color: string, index: number): number {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
}

/** Returns the WCAG 2 relative luminance of `color`, composited over `base` if it has alpha. */
function getLuminance(color: string, base = color): number {
  const alpha = color.length === 9 ? readChannel(color, 3) : 1;
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = readChannel(color, index) * alpha + readChannel(base, index) * (1 - alpha);
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(foreground: string, background: string, base?: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background, base)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([themes.dark, themes.light])('the $scheme theme', (theme) => {
  const { colors, graphicColors, avatarColors } = theme;
  const getLowestContrast = (color: string) =>
    Math.min(...LAYERS.map((layer) => getContrast(color, colors[layer])));

  test.each(TEXT_COLORS)('%s text has 4.5:1 contrast on every layer', (token) => {
    expect(getLowestContrast(colors[token])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(ACCENTS)('%s text has 4.5:1 contrast on its own tint', (token) => {
    for (const base of [colors.layer0, colors.layer1]) {
      expect(getContrast(colors[token], getTint(theme, token), base)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each<ColorToken>([...ACCENTS, 'strokeControl'])(
    '%s graphics have 3:1 contrast on screens, cards and fields',
    (token) => {
      for (const layer of [colors.layer0, colors.layer1, colors.layer2]) {
        expect(getContrast(graphicColors[token], layer)).toBeGreaterThanOrEqual(3);
      }
    },
  );

  test.each<ColorToken>(['layer0', 'layer1'])('a skeleton has 1.2:1 contrast on %s', (layer) => {
    expect(getContrast(colors.skeletonFill, colors[layer])).toBeGreaterThanOrEqual(1.2);
  });

  test.each<[ColorToken, ColorToken]>([
    ['actionForeground', 'actionFill'],
    ['actionForeground', 'actionPressed'],
    ['destructiveForeground', 'destructiveFill'],
    ['destructiveForeground', 'destructivePressed'],
  ])('%s has 4.5:1 contrast on %s', (label, fill) => {
    expect(getContrast(colors[label], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(avatarColors)('initials have 4.5:1 contrast on the $fill avatar', ({ label, fill }) => {
    expect(getContrast(label, fill)).toBeGreaterThanOrEqual(4.5);
  });
});

test('applyOpacity pads a small alpha to two digits', () => {
  expect(applyOpacity('#112233', 0.02)).toBe('#11223305');
});
