import sharp from 'sharp';

const WIDTH = 1_200;
const HEIGHT = 900;

/** Returns numbers from 0 to 1. */
type Random = () => number;

function createRandom(seed: number): Random {
  let state = seed * 7_919 + 13;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

const repeatMarkup = (count: number, drawItem: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => drawItem(index)).join('');

function drawBox(x: number, y: number, width: number, height: number, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

/** A bar with a shadow along one side. */
function drawBeam(path: string, width: number, color: string): string {
  const drawStroke = (stroke: string, offset: number): string =>
    `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" transform="translate(${offset} ${offset})"/>`;
  return drawStroke('#0006', width / 4) + drawStroke(color, 0);
}

function drawSky(random: Random): string {
  const clouds = repeatMarkup(
    9,
    () =>
      `<ellipse cx="${random() * WIDTH}" cy="${random() * 380}" rx="${160 + random() * 200}" ry="${40 + random() * 50}" fill="url(#cloud)"/>`,
  );
  return drawBox(-300, -300, 1_800, 1_500, 'url(#sky)') + clouds;
}

function drawTiles(random: Random, top: number, rowCount: number): string {
  const [hue, saturation, lightness] = random() > 0.35 ? [14, 58, 42] : [215, 8, 26];
  return repeatMarkup(rowCount, (row) =>
    repeatMarkup(17, (column) => {
      const [x, y] = [column * 96 - 200 + (row % 2) * 48, top + (rowCount - row - 1) * 72];
      const fill = `hsl(${hue + random() * 7},${saturation}%,${lightness + random() * 10}%)`;
      return (
        drawBox(x - 2, y + 9, 98, 130, '#0007', 42) +
        drawBox(x, y, 93, 130, fill, 40) +
        drawBox(x, y, 93, 130, 'url(#gloss)', 40)
      );
    }),
  );
}

function drawBricks(random: Random): string {
  const bricks = repeatMarkup(20, (row) =>
    repeatMarkup(10, (column) =>
      drawBox(
        column * 180 - 250 + (row % 2) * 90,
        row * 64 - 150,
        170,
        54,
        `hsl(${12 + random() * 14},48%,${38 + random() * 16}%)`,
        3,
      ),
    ),
  );
  return drawBox(-300, -300, 1_800, 1_500, '#bdb6aa') + bricks;
}

const SCENES = {
  tiles: (random) =>
    drawSky(random) +
    drawBox(-300, 300, 1_800, 900, '#2a1a14') +
    drawTiles(random, 240, 12) +
    drawBeam('M-200 262H1400', 56, '#8f3f26'),
  bricks: (random) =>
    drawBricks(random) +
    drawBox(380, 200, 440, 64, '#a9adb0') +
    drawBox(430, 264, 340, 440, '#f1f1ee') +
    drawBox(452, 286, 138, 396, 'url(#sky)') +
    drawBox(610, 286, 138, 396, 'url(#sky)'),
  rafters: (random) =>
    drawSky(random) +
    repeatMarkup(7, (index) =>
      drawBeam(
        `M${330 - index * 85} 900L${760 - index * 40} ${400 - index * 52}L${1_090 + index * 40} 900`,
        16 + index * 5,
        `hsl(35,55%,${46 + index * 4}%)`,
      ),
    ) +
    drawBeam('M520 95L760 400M190 470H880', 34, '#d9b27c') +
    drawBox(-300, 830, 1_800, 400, '#b0603f'),
  scaffold: (random) =>
    drawBricks(random) +
    repeatMarkup(
      3,
      (level) =>
        drawBeam(`M-200 ${level * 340 + 170}H1400`, 40, '#c9a36a') +
        drawBeam(`M-200 ${level * 340 + 30}H1400`, 13, '#c8ced4'),
    ) +
    repeatMarkup(4, (index) => drawBeam(`M${index * 340 + 90} -200V1100`, 19, '#d7dce1')) +
    drawBeam('M430 850L770 510L430 170', 13, '#c8ced4'),
  insulation: (random) =>
    repeatMarkup(6, (column) =>
      repeatMarkup(4, (row) =>
        drawBox(
          column * 270 - 200,
          row * 380 - 200 - (column % 2) * 170,
          270,
          384,
          `hsl(46,62%,${56 + random() * 10}%)`,
        ),
      ),
    ) +
    repeatMarkup(6, (column) => drawBeam(`M${column * 270 - 200} -200V1100`, 58, '#c08f55')) +
    drawBeam('M-200 610C300 520 800 700 1400 560', 11, '#55595e'),
  gutter: (random) =>
    drawBox(-300, -300, 1_800, 1_500, '#e7e1d4') +
    drawBox(-300, -300, 1_800, 850, '#4b3626') +
    drawTiles(random, -230, 9) +
    drawBeam('M850 520V600L930 700V1100', 64, '#98a2aa') +
    drawBeam('M-200 490H1400', 84, '#aab3ba') +
    repeatMarkup(5, (index) => drawBox(index * 300, 446, 14, 90, '#737d85')),
  solar: (random) =>
    drawSky(random) +
    drawBox(-300, 220, 1_800, 900, '#2a1a14') +
    drawTiles(random, 160, 13) +
    repeatMarkup(8, (index) => {
      const [x, y] = [130 + (index % 4) * 240, 290 + Math.floor(index / 4) * 345];
      return (
        drawBox(x, y, 232, 338, '#c5ccd3', 4) +
        repeatMarkup(24, (cell) =>
          drawBox(
            x + 7 + (cell % 4) * 55,
            y + 7 + Math.floor(cell / 4) * 54,
            53,
            52,
            `hsl(220,58%,${15 + random() * 6}%)`,
            5,
          ),
        )
      );
    }),
  crack: (random) =>
    drawBox(-300, -300, 1_800, 1_500, '#d8d3c8') +
    `<path d="M300 -50${repeatMarkup(30, () => `l${random() * 70 - 16} ${18 + random() * 34}`)}" fill="none" stroke="#3d3830" stroke-width="6"/>` +
    drawBeam('M200 560H1000', 54, '#f2c418') +
    repeatMarkup(40, (index) => drawBox(208 + index * 20, 533, 2, index % 5 === 0 ? 30 : 16, '#222')),
} satisfies Record<string, (random: Random) => string>;

export type SceneName = keyof typeof SCENES;

const DEFINITIONS = `<defs>
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#3f7cc4"/><stop offset="0.8" stop-color="#d3e4f3"/></linearGradient>
  <linearGradient id="gloss"><stop stop-color="#fff" stop-opacity="0.14"/><stop offset="1" stop-opacity="0.18"/></linearGradient>
  <radialGradient id="cloud"><stop stop-color="#fff" stop-opacity="0.85"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
  <radialGradient id="vignette" cx="0.4" cy="0.35" r="0.9"><stop offset="0.4" stop-opacity="0"/><stop offset="1" stop-opacity="0.4"/></radialGradient>
</defs>`;

/** Draws a building site motif as a JPEG. The seed varies its colours and framing. */
export function drawPicture(scene: SceneName, seed: number): Promise<Buffer> {
  const random = createRandom(seed);
  const framing = `translate(600 450) rotate(${random() * 14 - 7}) skewX(${random() * 12 - 6}) scale(${1.05 + random() * 0.35}) translate(-600 -450)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${DEFINITIONS}<g transform="${framing}">${SCENES[scene](random)}</g>${drawBox(0, 0, WIDTH, HEIGHT, 'url(#vignette)')}</svg>`;
  const grain = Uint8Array.from({ length: 300 * 300 }, () => 100 + random() * 56);
  return sharp(Buffer.from(svg))
    .composite([
      { input: Buffer.from(grain), raw: { width: 300, height: 300, channels: 1 }, tile: true, blend: 'soft-light' },
    ])
    .jpeg({ quality: 82 })
    .toBuffer();
}
