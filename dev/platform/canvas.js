/** Decodes `blob` onto a white canvas whose longer side is at most `maxSizePx`. */
export async function drawImageOnCanvas(blob, maxSizePx) {
  const bitmap = await createImageBitmap(blob);
  const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  return canvas;
}
