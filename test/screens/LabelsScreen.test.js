import { screen, waitFor } from '@testing-library/react-native';
import { insertBatches } from '../support/insertRecords';
import { navigateTo, press, renderApp, restartApp, typeText } from '../support/renderApp';

const FIRST_BATCH_ROUTE = ['Labels', { batchIds: ['batch-1'] }];

let platform;

async function renderLabels({ batches = [{}], route = FIRST_BATCH_ROUTE, settings } = {}) {
  const seed = (serviceContext) => insertBatches(serviceContext, batches);
  ({ platform } = await renderApp({ seed, route, settings }));
}

async function printAndGetHtml(buttonName = 'Print') {
  await press(buttonName);
  await waitFor(() => expect(platform.printer.printedUris).toHaveLength(1));
  return platform.printer.createdPdfs[0].html;
}

describe('LabelsScreen', () => {
  test('prints one label per jar', async () => {
    await renderLabels();
    expect((await printAndGetHtml()).match(/Green Beans/g)).toHaveLength(7);
  });

  test('spells the months', async () => {
    await renderLabels();
    expect(await printAndGetHtml()).toMatch(/Canned August 13, 2027.*Best by August 13, 2028/);
  });

  test('prints the chosen number of copies', async () => {
    await renderLabels();
    await press('Decrease: Copies of Green Beans');
    expect((await printAndGetHtml()).match(/Green Beans/g)).toHaveLength(6);
  });

  test('leaves out a field that is switched off', async () => {
    await renderLabels();
    await press('Lot', 'checkbox');
    expect(await printAndGetHtml()).not.toContain('270813-1');
  });

  test('leaves out the lot line of a batch without a lot', async () => {
    await renderLabels({ batches: [{ lot: '' }] });
    expect(await printAndGetHtml()).not.toContain('>Lot');
  });

  test('disables Print while no field is chosen', async () => {
    await renderLabels();
    for (const name of ['Name', 'Date canned', 'Best-by date', 'Lot'])
      await press(name, 'checkbox');
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });

  test('continues on a second page after the tapped first free label', async () => {
    await renderLabels();
    await press('Label 16', 'radio');
    expect(screen.getByText('Labels: 7 · Pages: 2')).toBeOnTheScreen();
  });

  test('starts at the first label of a newly chosen sheet', async () => {
    await renderLabels();
    await press('Label 16', 'radio');
    await press(/Plain paper with cut lines/);
    await press(/Avery 5294/, 'radio');
    expect(screen.getByRole('radio', { name: 'Label 1' })).toBeChecked();
  });

  test('remembers the sheet after a restart', async () => {
    await renderLabels();
    await press(/Plain paper with cut lines/);
    await press(/Avery 5294/, 'radio');
    await restartApp(platform);
    await navigateTo(...FIRST_BATCH_ROUTE);
    expect(await screen.findByText('Avery 5294')).toBeOnTheScreen();
  });

  test('finds a batch beyond the first page of the picker by search', async () => {
    const batches = [{ name: 'Quince', date: '2019-10-01', jarCount: 3 }, ...Array(200).fill({})];
    await renderLabels({ batches, route: ['Labels'] });
    await press('Choose batches');
    await typeText('Search the journal', 'quince');
    await press(/Quince/, 'checkbox');
    await press('Done');
    expect(await screen.findByText('Labels: 3 · Pages: 1')).toBeOnTheScreen();
  });

  test('adds a second batch to the first', async () => {
    await renderLabels({ batches: [{}, { name: 'Quince', jarCount: 3 }] });
    await press('Choose batches');
    await press(/Quince/, 'checkbox');
    await press('Done');
    expect(await screen.findByText('Labels: 10 · Pages: 1')).toBeOnTheScreen();
  });

  test('saves a PDF through the share sheet', async () => {
    await renderLabels();
    await press('Save as PDF');
    const expectedFile = { name: 'Labels.pdf', mimeType: 'application/pdf' };
    await waitFor(() => expect(platform.sharing.sharedFiles).toMatchObject([expectedFile]));
  });

  test('prints an alignment page for the chosen sheet', async () => {
    await renderLabels({ settings: { labelSheetId: 'avery-5294' } });
    const html = await printAndGetHtml(/Print an alignment test/);
    expect(html.match(/class="outline"/g)).toHaveLength(12);
  });

  test('reports a PDF that could not be created', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderLabels();
    platform.files.setShouldFailWrites(true);
    await press('Print');
    expect(await screen.findByText("Couldn't prepare the pages. Try again.")).toBeOnTheScreen();
  });
});
