import { screen } from '@testing-library/react-native';
import { press, restartApp, runAndFlush } from '../support/renderApp';
import { renderBatchDetail } from '../support/renderBatchDetail';

let platform;

beforeEach(async () => {
  ({ platform } = await renderBatchDetail());
});

async function choosePhotos(photoCount) {
  platform.photoPicker.setNextPhotos(Array(photoCount).fill('jpeg'));
  await press('Choose photos');
}

const findThumbnail = (name) => screen.findByRole('button', { name });

test('shows a photo from the camera', async () => {
  platform.photoPicker.setNextPhotos(['jpeg']);
  await press('Take photo');
  expect(await findThumbnail('Photo 1 of 1')).toBeOnTheScreen();
});

test('stops at 6 photos', async () => {
  await choosePhotos(7);
  expect(await findThumbnail('Photo 6 of 6')).toBeOnTheScreen();
  expect(screen.queryByText('Take photo')).toBeNull();
});

test('offers the phone settings when the camera is denied', async () => {
  platform.photoPicker.setPermissionStatus('denied');
  await press('Take photo');
  expect(await screen.findByText('Open phone settings')).toBeOnTheScreen();
});

test('keeps a picked photo for another try after a failed write', async () => {
  jest.spyOn(platform.files, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await choosePhotos(1);
  await press('Try again');
  expect(await findThumbnail('Photo 1 of 1')).toBeOnTheScreen();
});

test('the viewer steps to the next photo', async () => {
  await choosePhotos(2);
  await press('Photo 1 of 2');
  await press('Next photo');
  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('the viewer deletes a photo after a confirmation', async () => {
  await choosePhotos(2);
  await press('Photo 1 of 2');
  await press('Delete photo');
  await press('Delete');
  expect(await findThumbnail('Photo 1 of 1')).toBeOnTheScreen();
});

describe('when Android destroys the activity behind the camera', () => {
  beforeEach(async () => {
    jest.spyOn(platform.photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
    await press('Take photo');
    platform.photoPicker.setPendingPhotos(['jpeg']);
  });

  test('the next start stores the photo', async () => {
    await restartApp(platform);
    await press(/^Journal/);
    await press(/^Green Beans/);
    expect(await findThumbnail('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('the return to the foreground stores the photo', async () => {
    await runAndFlush(platform.appState.emitForeground);
    expect(await findThumbnail('Photo 1 of 1')).toBeOnTheScreen();
  });
});
