// Renders the app, adaptive, notification and splash icons from the jar that the app draws.
const { chromium } = require('@playwright/test');
const path = require('node:path');
const {
  JAR_COLORS,
  JAR_HEIGHT,
  JAR_PATHS,
  JAR_WIDTH,
  PIECE_SHAPES,
} = require('../src/components/artwork/jarGeometry');
const recipes = require('../src/content/recipes.json');
const { findChromium } = require('../test/browser/support/chromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const { artwork } = recipes.find(({ id }) => id === 'peaches');
const pieceShape = PIECE_SHAPES[artwork.pieceShape];

const PIECES = pieceShape.placements
  .map(
    ({ x, y, angle }) =>
      `<path d="${pieceShape.path}" transform="translate(${x} ${y}) rotate(${angle})"/>`,
  )
  .join('');

const COLOR_JAR = `
  <g style="filter: drop-shadow(0 2px 2.5px #06284066)">
    <path d="${JAR_PATHS.glass}" fill="${JAR_COLORS.glass}" stroke="white" stroke-width="1.8"/>
    <path d="${JAR_PATHS.liquid}" fill="${artwork.liquidColor}"/>
    <g fill="${artwork.pieceColor}" style="filter: drop-shadow(0 1.4px 0 #e8683a)">${PIECES}</g>
    <path d="${JAR_PATHS.highlight}" stroke="white" stroke-width="2.6" opacity="0.55"/>
    <path d="${JAR_PATHS.lid}" fill="${JAR_COLORS.metal}" style="filter: brightness(1.15)"/>
    <path d="${JAR_PATHS.lidThreads}" stroke="${JAR_COLORS.metalShadow}"/>
  </g>`;

// Android reads only the alpha channel of notification and themed icons.
const SILHOUETTE_JAR = `
  <mask id="jar">
    <path d="${JAR_PATHS.glass}" stroke="white" stroke-width="4"/>
    <path d="${JAR_PATHS.liquid}" fill="white" stroke="white"/>
    ${PIECES}
    <path d="${JAR_PATHS.lid}" fill="white" stroke="black" stroke-width="5" paint-order="stroke"/>
  </mask>
  <rect width="${JAR_WIDTH}" height="${JAR_HEIGHT}" fill="white" mask="url(#jar)"/>`;

const BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="#1fae82"/><stop offset="1" stop-color="#185a9d"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)"/>`;

function centerJar(jar, heightPercent) {
  const scale = heightPercent / JAR_HEIGHT;
  const offset = `${-JAR_WIDTH / 2} ${-JAR_HEIGHT / 2}`;
  return `<g transform="translate(50 50) scale(${scale}) translate(${offset})">${jar}</g>`;
}

// Android masks adaptive and splash icons to a central circle, so their jar is smaller.
const ICONS = [
  { name: 'icon', sizePx: 1024, content: BACKGROUND + centerJar(COLOR_JAR, 74) },
  { name: 'adaptive-background', sizePx: 432, content: BACKGROUND },
  { name: 'adaptive-foreground', sizePx: 432, content: centerJar(COLOR_JAR, 50) },
  { name: 'adaptive-monochrome', sizePx: 432, content: centerJar(SILHOUETTE_JAR, 48) },
  { name: 'notification', sizePx: 96, content: centerJar(SILHOUETTE_JAR, 92) },
  { name: 'splash', sizePx: 1024, content: centerJar(COLOR_JAR, 84) },
];

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, sizePx, content } of ICONS) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg viewBox="0 0 100 100" stroke-linecap="round" style="position: fixed; inset: 0">${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

generateIcons();
