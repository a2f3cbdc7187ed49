import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadJournalPage } from '../../src/services/journal';
import batchFile from '../fixtures/batch-v1.json';
import { insertBatches, insertPantryItems } from '../support/insertRecords';
import { scanQrText } from '../support/qrCodes';
import { buildBatch } from '../support/records';
import {
  getRouteName,
  press,
  renderApp,
  runAndFlush,
  typeText,
  withServiceContext,
} from '../support/renderApp';
import {
  buildBase64Photo,
  buildPayload,
  readBatchRecords,
  storeBatchRecords,
} from '../support/sharedBatches';

const ADD_TO_PANTRY = /Add the sealed jars to my pantry/;

let platform;

async function renderImport(storedBatches = []) {
  const seed = (serviceContext) => insertBatches(serviceContext, storedBatches);
  ({ platform } = await renderApp({ seed, route: ['Import'] }));
}

const serializePayload = (overrides) => JSON.stringify(buildPayload(overrides));
const scanPayload = (overrides) => scanQrText(platform, serializePayload(overrides));
const listBatches = async () => (await withServiceContext(platform, loadJournalPage)).batches;
const readRecords = (batchId) =>
  withServiceContext(platform, (serviceContext) => readBatchRecords(serviceContext, batchId));

async function openFile(overrides) {
  platform.documentPicker.setNextFile({
    name: 'Peaches.json',
    text: JSON.stringify(batchFile),
    ...overrides,
  });
  await press('Open a file');
}

async function confirmImport(buttonName = 'Save') {
  await press(buttonName);
  await waitFor(() => expect(getRouteName()).toBe('BatchDetail'));
}

describe('ImportScreen refusals', () => {
  test.each([
    ['a Wi-Fi code', 'WIFI:T:WPA;S:Kitchen;P:secret;;', /not a batch shared from Jarful/],
    ['a URL', 'https://example.com/menu', /not a batch shared from Jarful/],
    ['truncated JSON', serializePayload().slice(0, 120), /cut off or damaged/],
    ['version 2', serializePayload({ version: 2 }), /newer version of Jarful/],
    ['31 jars', serializePayload({ batch: { jarCount: 31 } }), /must be from 1 to 30/],
    ['a wrong date', serializePayload({ batch: { date: '13.8.2027' } }), /“date” is missing/],
  ])('refuses %s with its cause', async (_, text, expectedCause) => {
    await renderImport();
    await scanQrText(platform, text);
    expect(await screen.findByText('Not a valid batch')).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(await listBatches()).toEqual([]);
  });

  test('refuses an oversized file with the limit', async () => {
    await renderImport();
    await openFile({ sizeBytes: 20_000_001 });
    expect(await screen.findByText('Not a valid batch')).toBeOnTheScreen();
    expect(screen.getByText('The file is larger than 20 MB.')).toBeOnTheScreen();
  });

  test('offers the file route and the system settings when the camera is denied', async () => {
    await renderImport();
    platform.qrScanner.setPermissionStatus('denied');
    await press('Scan a QR code');
    await press('Open phone settings');
    expect(platform.linking.hasOpenedSystemSettings()).toBe(true);
    expect(screen.getByRole('button', { name: 'Open a file' })).toBeEnabled();
  });
});

describe('ImportScreen preview', () => {
  test('uses only the first of two codes reported in one frame', async () => {
    await renderImport();
    await press('Scan a QR code');
    await runAndFlush(() => {
      platform.qrScanner.scan(serializePayload({ batch: { name: 'First' } }));
      platform.qrScanner.scan(serializePayload({ batch: { name: 'Second' } }));
    });
    expect(await screen.findByText('First')).toBeOnTheScreen();
  });

  test('saves nothing on Cancel', async () => {
    await renderImport();
    await scanPayload();
    await press('Cancel');
    expect(await listBatches()).toEqual([]);
  });

  test('saves a file with its photo, and its sealed jars at the typed location', async () => {
    await renderImport();
    await openFile();
    await typeText('Location', 'Garage');
    await confirmImport();
    expect(await readRecords(batchFile.batch.id)).toMatchObject({
      photos: [batchFile.photos[0].base64],
      pantryItem: { jarsLeft: 6, location: 'Garage' },
    });
  });

  test('refuses a location that is too long', async () => {
    await renderImport();
    await scanPayload({ seals: '1111111' });
    await typeText('Location', 'a'.repeat(41));
    await press('Save');
    expect(await screen.findByText(/Too long/)).toBeOnTheScreen();
    expect(await listBatches()).toEqual([]);
  });

  test('ignores a location that is too long once the offer is unticked', async () => {
    await renderImport();
    await scanPayload({ seals: '1111111' });
    await typeText('Location', 'a'.repeat(41));
    await press(ADD_TO_PANTRY, 'checkbox');
    await confirmImport();
    expect(await listBatches()).toHaveLength(1);
  });

  test('adds no pantry item when the offer is unticked', async () => {
    await renderImport();
    await scanPayload({ seals: '1111111' });
    await press(ADD_TO_PANTRY, 'checkbox');
    await confirmImport();
    expect((await readRecords('batch-1')).pantryItem).toBeNull();
  });

  test('does not offer the pantry before the seal check', async () => {
    await renderImport();
    await scanPayload();
    expect(await screen.findByText(/The seals are not checked yet/)).toBeOnTheScreen();
    expect(screen.queryByText(ADD_TO_PANTRY)).toBeNull();
  });

  test.each([
    [{ processMinutes: 15 }, /shorter than the tested 20 min/],
    [{ altitudeFt: 2500 }, /lower than the tested 12 psi \(Dial gauge\)/],
    [{ method: 'waterBath', psi: null }, /needs a pressure canner/],
    [{ method: null, processMinutes: null, psi: null }, /Discard low-acid food that/],
    [{ recipeId: 'pesto' }, /no tested process to compare/],
  ])('warns about green beans with %j', async (batch, expectedWarning) => {
    await renderImport();
    await scanPayload({ batch });
    expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
  });

  test('leaves the pantry offer unticked for a short process', async () => {
    await renderImport();
    await scanPayload({ batch: { processMinutes: 15 }, seals: '1111111' });
    expect(await screen.findByRole('checkbox', { name: ADD_TO_PANTRY })).not.toBeChecked();
  });

  test('keeps the preview and the typed location after a failed save', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderImport();
    await scanPayload({ seals: '1111111' });
    await typeText('Location', 'Garage');
    platform.sqlite.setShouldFailWrites(true);
    await press('Save');
    expect(await screen.findByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Garage');
  });
});

test('warns that Replace cannot add a photo to a batch that has six', async () => {
  const batch = buildBatch({ id: batchFile.batch.id });
  const photos = Array(6).fill(buildBase64Photo('local'));
  const seed = (serviceContext) => storeBatchRecords(serviceContext, { batch, photos });
  ({ platform } = await renderApp({ seed, route: ['Import'] }));
  await openFile();
  expect(await screen.findByText(/Some received photos are left out/)).toBeOnTheScreen();
});

describe('ImportScreen with a duplicate', () => {
  beforeEach(async () => {
    await renderImport([{ lot: 'local' }]);
    await scanPayload({ batch: { lot: 'received' } });
  });

  const listLots = async () => (await listBatches()).map((batch) => batch.lot).sort();

  test('Replace leaves one batch', async () => {
    await confirmImport('Replace');
    expect(await listLots()).toEqual(['received']);
  });

  test('a second tap on Save while the screen closes adds no third batch', async () => {
    await press(/Keep both/, 'radio');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => fireEvent.press(saveButton));
    await runAndFlush(() => fireEvent.press(saveButton));
    expect(await listBatches()).toHaveLength(2);
  });

  test('Keep both leaves two batches', async () => {
    await press(/Keep both/, 'radio');
    await confirmImport();
    expect(await listLots()).toEqual(['local', 'received']);
  });
});

test.each([
  ['My own note', /Keep both/],
  ['Sweet and…', /^Replace/],
  ['', /^Replace/],
])('a duplicate with the local notes "%s" starts on %s', async (notes, expectedName) => {
  await renderImport([{ notes }]);
  await scanPayload({ batch: { notes: 'Sweet and firm' } });
  expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
});

test('the pantry checkbox starts unchecked for a duplicate that has a pantry item', async () => {
  await renderImport([{}]);
  await withServiceContext(platform, (serviceContext) =>
    insertPantryItems(serviceContext, [{ batchId: 'batch-1' }]),
  );
  await scanPayload({ seals: '1111111' });
  await press(/Keep both/, 'radio');
  expect(screen.getByRole('checkbox', { name: ADD_TO_PANTRY })).not.toBeChecked();
});
