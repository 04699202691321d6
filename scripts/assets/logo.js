// The logo is a ball above a boot, drawn in a 1024 × 1024 coordinate system.

const BALL = { x: 640, y: 322, radius: 212 };

// One fifth of the ball's pattern on a radius of 100: an outer pentagon and its seams.
const BALL_SECTOR = `
  <path d="M0 -60 L26 -76 L21 -102 L-21 -102 L-26 -76 Z" />
  <path d="M0 -32 V-60 M26 -76 Q47.5 -65.4 64.2 -48.2" fill="none" />`;
const BALL_CENTER_PENTAGON = 'M0 -32 L30.4 -9.9 L18.8 25.9 L-18.8 25.9 L-30.4 -9.9 Z';

const BOOT_TRANSFORM = 'translate(176 622) rotate(-5 340 130)';
const BOOT_UPPER = `M34 0 Q24 -8 20 6 C14 50 -8 88 -4 138 Q-1 176 22 192
  C130 194 220 184 300 194 C400 208 560 214 660 186 C704 172 706 132 660 118
  C570 92 470 100 380 58 C330 35 280 8 240 -26 Q224 -38 212 -20
  C190 20 160 48 118 46 C84 44 56 20 34 0 Z`;
const BOOT_SOLE = `M28 216 C130 218 220 208 298 218 C400 232 560 238 664 210`;
const BOOT_STUDS = [
  { x: 66, y: 218, angle: 0 },
  { x: 166, y: 215, angle: -2 },
  { x: 410, y: 229, angle: 3 },
  { x: 510, y: 230, angle: -2 },
  { x: 608, y: 222, angle: -9 },
];
const BOOT_EYELETS = [
  { x: 244, y: 30 },
  { x: 286, y: 58 },
  { x: 331, y: 82 },
  { x: 378, y: 102 },
];
const SOCK = `M44 -16 C66 2 90 24 120 25 C152 26 174 2 194 -32
  C178 -110 168 -220 166 -400 L-70 -380 C-30 -230 36 -120 44 -16 Z`;
const SOCK_BANDS = 'M-20 -108 L200 -144 M-30 -160 L200 -198';

// Two arcs below the ball indicate its upward motion.
const MOTION_ARCS = 'M552 564 Q640 600 728 564 M594 620 Q640 636 686 620';

/** `id` must be unique within the document. The pattern is cut out, so it is transparent. */
function drawBall({ id, fill, x, y, radius, seamWidth = 3.5 }) {
  const sectors = [0, 1, 2, 3, 4].map(
    (index) => `<g transform="rotate(${index * 72})">${BALL_SECTOR}</g>`,
  );
  return `
    <g transform="translate(${x} ${y}) scale(${radius / 100})">
      <mask id="${id}">
        <circle r="100" fill="white" />
        <g transform="rotate(14)" stroke="black" stroke-width="${seamWidth}" stroke-linejoin="round">
          <path d="${BALL_CENTER_PENTAGON}" />${sectors.join('')}
        </g>
        <circle r="99" fill="none" stroke="white" stroke-width="9" />
      </mask>
      <circle r="100" fill="${fill}" mask="url(#${id})" />
    </g>`;
}

function drawBoot({ fill }) {
  const studs = BOOT_STUDS.map(
    ({ x, y, angle }) =>
      `<path transform="translate(${x} ${y}) rotate(${angle})" d="M-20 0 H20 L12 36 H-12 Z" />`,
  );
  const eyelets = BOOT_EYELETS.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="11" />`);
  return `
    <g transform="${BOOT_TRANSFORM}">
      <linearGradient id="sockOpacity" x1="0.6" y1="1" x2="0.4" y2="0">
        <stop offset="0.25" stop-color="white" />
        <stop offset="0.7" stop-color="#333" />
        <stop offset="0.92" stop-color="black" />
      </linearGradient>
      <mask id="boot" stroke-linecap="round" stroke-linejoin="round">
        <path d="${SOCK}" fill="url(#sockOpacity)" />
        <path d="${SOCK_BANDS}" stroke="black" stroke-width="20" />
        <path d="${BOOT_UPPER}" fill="white" />
        <g fill="black">${eyelets.join('')}</g>
        <path d="${BOOT_SOLE}" fill="none" stroke="white" stroke-width="20" />
        <g fill="white" stroke="white" stroke-width="12">${studs.join('')}</g>
      </mask>
      <rect x="-70" y="-400" width="790" height="690" fill="${fill}" mask="url(#boot)" />
    </g>`;
}

/** `scale` is applied around the center of the coordinate system. */
function drawLogo({ ballFill, bootFill, scale }) {
  return `
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      ${drawBall({ id: 'ball', fill: ballFill, ...BALL })}
      <path d="${MOTION_ARCS}" fill="none" stroke="${bootFill}" stroke-width="18" stroke-linecap="round" />
      ${drawBoot({ fill: bootFill })}
    </g>`;
}

module.exports = { drawBall, drawLogo };
