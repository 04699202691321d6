const fs = require('node:fs');
const { colors } = require('../../src/theme/tokens');
const { drawBall, drawLogo } = require('./logo');

const WORDMARK_FONT_PATH =
  require.resolve('@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf');

// Android masks an adaptive icon to a circle as small as 66/108 of the image's width.
const ADAPTIVE_ICON_SCALE = 0.6;

const GRADIENTS = `
  <linearGradient id="accent" x1="1" y1="1" x2="0" y2="0">
    <stop offset="0.25" stop-color="${colors.accent}" />
    <stop offset="0.85" stop-color="${colors.accentDeep}" />
  </linearGradient>
  <radialGradient id="ballShading" cx="0.38" cy="0.28" r="0.8">
    <stop offset="0.45" stop-color="white" />
    <stop offset="1" stop-color="#9BE4FF" />
  </radialGradient>
  <radialGradient id="background" cx="0.6" cy="0.32" r="0.85">
    <stop offset="0" stop-color="#123F73" />
    <stop offset="0.5" stop-color="${colors.backgroundTop}" />
    <stop offset="1" stop-color="${colors.background}" />
  </radialGradient>`;

const COLOR_FILLS = { ballFill: 'url(#ballShading)', bootFill: 'url(#accent)' };

function createSvg(content) {
  return `<svg viewBox="0 0 1024 1024"><defs>${GRADIENTS}</defs>${content}</svg>`;
}

function drawIcon() {
  return createSvg(`
    <rect width="1024" height="1024" fill="url(#background)" />
    ${drawLogo({ ...COLOR_FILLS, scale: 1 })}`);
}

function drawAdaptiveForeground() {
  return createSvg(drawLogo({ ...COLOR_FILLS, scale: ADAPTIVE_ICON_SCALE }));
}

function drawAdaptiveMonochrome() {
  return createSvg(drawLogo({ ballFill: 'white', bootFill: 'white', scale: ADAPTIVE_ICON_SCALE }));
}

// Android shows only this image's alpha channel, at 24 dp, where the boot is illegible.
function drawNotificationIcon() {
  return createSvg(
    drawBall({ id: 'ball', fill: 'white', x: 512, y: 512, radius: 460, seamWidth: 8 }),
  );
}

// Android 12+ masks the splash image to a circle, so the content stays clear of the corners.
function drawSplash() {
  const fontData = fs.readFileSync(WORDMARK_FONT_PATH, 'base64');
  return createSvg(`
    <style>@font-face { font-family: Wordmark; src: url(data:font/ttf;base64,${fontData}) }</style>
    <g transform="translate(0 -130)">${drawLogo({ ...COLOR_FILLS, scale: 0.62 })}</g>
    <text x="512" y="860" text-anchor="middle" font-family="Wordmark" font-size="236" letter-spacing="6">
      <tspan fill="${colors.text}">KEEP</tspan><tspan fill="${colors.accent}">UP</tspan>
    </text>`);
}

const IMAGES = [
  { fileName: 'icon.png', size: 1024, drawSvg: drawIcon },
  { fileName: 'adaptive-icon-foreground.png', size: 1024, drawSvg: drawAdaptiveForeground },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, drawSvg: drawAdaptiveMonochrome },
  { fileName: 'notification-icon.png', size: 96, drawSvg: drawNotificationIcon },
  { fileName: 'splash.png', size: 1024, drawSvg: drawSplash },
];

module.exports = { IMAGES };
