// The fakes refuse what a phone refuses.
import { createFakePlatform } from './platform';

test('notifier rejects a date that is not in the future', async () => {
  const { clock, notifier } = createFakePlatform();
  const notification = { id: 'timer', fireAtMs: clock.getNowMs() };
  await expect(notifier.scheduleNotification(notification)).rejects.toThrow('fireAtMs');
});

test('notifier keeps the last 64 requests', async () => {
  const { clock, notifier } = createFakePlatform();
  const ids = Array.from({ length: 65 }, (_, index) => `reminder-${index}`);
  for (const id of ids) await notifier.scheduleNotification({ id, fireAtMs: clock.getNowMs() + 1 });
  expect(await notifier.getScheduledIds()).toEqual(ids.slice(1));
});

test('sharing rejects a concurrent request', async () => {
  const { files, sharing } = createFakePlatform();
  const uri = `${files.cacheDirectoryUri}batch.json`;
  await files.writeText(uri, '{}');
  const requests = [sharing.shareFile(uri, {}), sharing.shareFile(uri, {})];
  await expect(Promise.all(requests)).rejects.toThrow('in progress');
});

test('printer rejects a missing file', async () => {
  const { files, printer } = createFakePlatform();
  await expect(printer.printPdf(`${files.cacheDirectoryUri}labels.pdf`)).rejects.toThrow(
    'does not exist',
  );
});

test('location rejects a fix without permission', async () => {
  const { location } = createFakePlatform();
  location.setPermissionStatus('denied');
  await expect(location.getCurrentCoords()).rejects.toThrow('denied');
});

test("files rejects a write outside the app's directories", async () => {
  const { files } = createFakePlatform();
  await expect(files.writeText('photo.jpg', '')).rejects.toThrow('document or cache directory');
});
