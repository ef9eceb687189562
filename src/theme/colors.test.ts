import { hex as calculateContrast } from 'wcag-contrast';

import { type ColorToken, DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const TEXT_COLORS_BY_BACKGROUND: [ColorToken, ColorToken[]][] = [
  ['background', ['onSurface', 'onSurfaceVariant', 'primary', 'error']],
  ['surface', ['onSurface', 'onSurfaceVariant', 'error', 'comparison', 'underPar', 'overPar']],
  ['surfaceVariant', ['onSurface', 'primary']],
  ['accentContainer', ['onSurface', 'onSurfaceVariant', 'underPar']],
  ['comparisonContainer', ['onSurfaceVariant']],
  ['header', ['onHeader', 'onHeaderMuted', 'accent']],
  ['inverseSurface', ['inverseOnSurface', 'inversePrimary']],
  ['tabBarButton', ['onTabBarButton']],
];

const COLOR_PAIRS = [
  // The header tone is translucent, so it has no contrast of its own.
  ...Object.values(TONES).filter((tone) => tone !== TONES.header),
  ...TEXT_COLORS_BY_BACKGROUND.flatMap(([background, foregrounds]) =>
    foregrounds.map((foreground) => ({ background, foreground })),
  ),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it('has a contrast of at least 4.5 for every text colour', () => {
    const failingPairs = COLOR_PAIRS.filter(
      ({ background, foreground }) =>
        calculateContrast(colors[background], colors[foreground]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});
