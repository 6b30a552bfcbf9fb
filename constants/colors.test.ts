import { hex as getContrastRatio } from 'wcag-contrast';

import { categoryColors, colors, tabColors } from './colors';

const { background, surface, inset, recess, text, secondaryText, primary, warning, error } = colors;
const GROUNDS = Object.entries({ background, surface, inset, recess });
const ACCENTS = Object.entries({ primary, warning, error, ...tabColors, ...categoryColors });
const TEXT_COLORS = [...Object.entries({ text, secondaryText }), ...ACCENTS];

describe.each(GROUNDS)('on %s', (_groundName, ground) => {
  test.each(TEXT_COLORS)('%s text has a contrast of at least 4.5', (_name, color) => {
    expect(getContrastRatio(color, ground)).toBeGreaterThanOrEqual(4.5);
  });

  test('an input border has a contrast of at least 3', () => {
    expect(getContrastRatio(colors.inputBorder, ground)).toBeGreaterThanOrEqual(3);
  });
});

test.each(ACCENTS)('text on a %s fill has a contrast of at least 4.5', (_name, fill) => {
  expect(getContrastRatio(colors.textOnFill, fill)).toBeGreaterThanOrEqual(4.5);
});
