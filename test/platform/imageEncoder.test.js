import { ImageManipulator } from 'expo-image-manipulator';
import { createImageEncoder } from '../../src/platform/imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

async function encodeImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded.jpg' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  const uri = await createImageEncoder().encodeJpeg('file:///photo.heic', { maxSizePx: 1600 });
  return { uri, image, context };
}

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('limits the longer side of a %i x %i image', async (width, height, expectedSize) => {
  const { context } = await encodeImage(width, height);
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  const { context } = await encodeImage(800, 600);
  expect(context.resize).not.toHaveBeenCalled();
});

test('re-encodes a small image too, to drop its EXIF data', async () => {
  const { uri, image } = await encodeImage(800, 600);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(uri).toBe('file:///encoded.jpg');
});

test('releases the native objects', async () => {
  const { image, context } = await encodeImage(800, 600);
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
