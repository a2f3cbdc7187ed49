const WIDTH = 1200;
const HEIGHT = 900;
const TABLE_TOP = 600;

function createGradient(context, [x0, y0, x1, y1], colors) {
  const gradient = context.createLinearGradient(x0, y0, x1, y1);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

function fillRectangle(context, fillStyle, [x, y, width, height], radius = 0) {
  context.fillStyle = fillStyle;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

function drawKitchen(context, tileColor) {
  fillRectangle(context, '#fbfaf6', [0, 0, WIDTH, TABLE_TOP]);
  for (let row = 0; row < 6; row += 1) {
    for (let x = (row % 2) * -110; x < WIDTH; x += 220) {
      fillRectangle(context, tileColor, [x + 3, row * 100 + 3, 214, 94], 6);
    }
  }
  const wood = createGradient(context, [0, TABLE_TOP, 0, HEIGHT], ['#a8743f', '#d3a066']);
  fillRectangle(context, wood, [0, TABLE_TOP, WIDTH, HEIGHT - TABLE_TOP]);
  for (const y of [650, 725, 825]) fillRectangle(context, '#00000018', [0, y, WIDTH, 3]);
}

function drawPieces(context, { pieceShape, pieceColor }) {
  if (pieceShape === 'stick') {
    for (let index = 0; index < 6; index += 1) {
      fillRectangle(context, pieceColor, [-116 + index * 40, -330 + (index % 3) * 10, 32, 290], 16);
    }
    return;
  }
  const size = pieceShape === 'kernel' ? 18 : 70;
  for (let index = 0; index < 12; index += 1) {
    const centerX = -78 + (index % 3) * 78 + Math.sin(index * 2) * 8;
    const centerY = -55 - Math.floor(index / 3) * 78 + Math.cos(index * 3) * 8;
    fillRectangle(context, pieceColor, [centerX - size / 2, centerY - size / 2, size, size], 32);
  }
}

// The origin is the center of the jar's base.
function drawJar(context, artwork) {
  const across = [-135, 0, 135, 0];
  const shading = createGradient(context, across, [
    '#00000030',
    '#ffffff30',
    '#ffffff00',
    '#00000045',
  ]);
  const metal = createGradient(context, across, ['#9aa3ab', '#f1f4f6', '#b9c1c8', '#828b93']);
  fillRectangle(context, '#00000030', [-135, -26, 300, 44], 22);
  fillRectangle(context, '#dcebf0', [-135, -410, 270, 410], [70, 70, 40, 40]);
  fillRectangle(context, artwork.liquidColor, [-127, -350, 254, 340], [12, 12, 34, 34]);
  drawPieces(context, artwork);
  fillRectangle(context, shading, [-135, -410, 270, 410], [70, 70, 40, 40]);
  fillRectangle(context, '#ffffff70', [-105, -330, 14, 240], 7);
  fillRectangle(context, metal, [-108, -455, 216, 56], 10);
}

/** Draws jars of a recipe's `artwork` on a kitchen counter, and resolves with the JPEG bytes. */
export async function drawSamplePhoto(artwork, { jarCount }) {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  drawKitchen(context, jarCount % 2 === 0 ? '#efe6d6' : '#d9e8e2');

  const scale = 1.75 - jarCount * 0.22;
  for (let jarIndex = 0; jarIndex < jarCount; jarIndex += 1) {
    const centerX = WIDTH / 2 + (jarIndex - (jarCount - 1) / 2) * 300 * scale;
    context.setTransform(scale, 0, 0, scale, centerX, 610 + 130 * scale);
    drawJar(context, artwork);
  }

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return new Uint8Array(await blob.arrayBuffer());
}
