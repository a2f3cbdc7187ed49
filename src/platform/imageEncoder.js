import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** The output holds pixels only, so EXIF data such as the GPS position is dropped. */
async function encodeJpeg(sourceUri, { maxSizePx }) {
  const context = ImageManipulator.manipulate(sourceUri);
  // The garbage collector does not release native bitmaps promptly.
  const nativeObjects = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxSizePx) {
      context.resize(image.width >= image.height ? { width: maxSizePx } : { height: maxSizePx });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export function createImageEncoder() {
  return { encodeJpeg };
}
