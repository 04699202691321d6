// axe cannot judge text over a gradient, so the tokens are checked directly against WCAG 2.

import { categoryColors, colors, gradients } from '../../src/theme/tokens';

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const BACKGROUNDS = [
  ...gradients.background,
  colors.surface,
  colors.surfaceElevated,
  colors.sheetBackground,
  colors.sheetField,
  colors.tabBar,
  colors.progressTrack,
];
const TEXT_COLORS = [
  colors.text,
  colors.textSecondary,
  colors.textMuted,
  colors.accent,
  colors.success,
  colors.warning,
  colors.error,
  ...Object.values(categoryColors),
];

function calculateLuminance(hexColor) {
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function calculateContrast(lighterColor, darkerColor) {
  return (calculateLuminance(lighterColor) + 0.05) / (calculateLuminance(darkerColor) + 0.05);
}

test.each(TEXT_COLORS)('text in %s is readable on every background', (textColor) => {
  const ratios = BACKGROUNDS.map((background) => calculateContrast(textColor, background));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

test.each([...gradients.primary, colors.success])('dark text is readable on %s', (background) => {
  expect(calculateContrast(background, colors.onAccent)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
