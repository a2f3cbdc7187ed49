// Reads PDFs with poppler's command-line tools, independently of the code that wrote them.
const { execFileSync } = require('node:child_process');

const PIXELS_PER_MM = 5;
// The gray cut lines of plain paper are brighter than this.
const MAX_INK_BRIGHTNESS = 128;

const runPoppler = (command, args, pdf) =>
  execFileSync(command, args, { input: pdf, maxBuffer: 50_000_000 });

async function renderPdf(page, html) {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

function getPdfPageCount(pdf) {
  return Number(/Pages:\s+(\d+)/.exec(runPoppler('pdfinfo', ['-'], pdf))[1]);
}

function getPdfText(pdf) {
  return runPoppler('pdftotext', ['-', '-'], pdf).toString().replace(/\s+/g, ' ');
}

/** Returns `{ x, y }`, in millimeters, of every inked pixel of the first page. */
function listInkPoints(pdf) {
  const args = ['-gray', '-singlefile', '-r', String(25.4 * PIXELS_PER_MM), '-'];
  // A PGM image is the header "P5 <width> <height> 255" and one byte per pixel.
  const image = runPoppler('pdftoppm', args, pdf);
  const [, width, height] = image.toString('ascii', 0, 20).split(/\s/).map(Number);
  const pixels = image.subarray(-width * height);
  const points = [];
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (pixels[y * width + x] > MAX_INK_BRIGHTNESS) continue;
      points.push({ x: (x + 0.5) / PIXELS_PER_MM, y: (y + 0.5) / PIXELS_PER_MM });
    }
  }
  return points;
}

module.exports = { getPdfPageCount, getPdfText, listInkPoints, renderPdf };
