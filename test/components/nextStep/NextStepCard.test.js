import { screen } from '@testing-library/react-native';
import * as nextStepService from '../../../src/services/nextStep';
import { insertBatch } from '../../../src/storage/batchRepository';
import { insertPantryItem } from '../../../src/storage/pantryItemRepository';
import { insertSession } from '../../../src/storage/sessionRepository';
import { buildPantryItem } from '../../support/records';
import { advanceClock, getRouteName, press, renderApp } from '../../support/renderApp';
import { buildPendingBatch } from '../../support/sealCheck';
import {
  applyAction,
  buildRunningSession,
  buildSessionAtStep,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../support/sessions';

const READY_BATCH = buildPendingBatch(14, { name: 'Pears' });
const DUE_ITEM = buildPantryItem({ name: 'Salsa', bestBy: '2027-09-01' });

function renderHome({ session, batches = [], pantryItems = [] } = {}) {
  async function insertRecords(connection) {
    if (session) await insertSession(connection, session);
    for (const batch of batches) await insertBatch(connection, batch);
    for (const pantryItem of pantryItems) await insertPantryItem(connection, pantryItem);
  }
  return renderApp({ seed: ({ database }) => database.write(insertRecords) });
}

describe('order', () => {
  test('a session comes before a seal check and a reminder', async () => {
    const session = buildSessionAtStep('fill');
    await renderHome({ session, batches: [READY_BATCH], pantryItems: [DUE_ITEM] });

    expect(screen.getByText('Step 3 of 7 · Fill')).toBeOnTheScreen();
    expect(screen.queryByText(/Pears|Salsa/)).toBeNull();
  });

  test('a seal check comes before a reminder', async () => {
    await renderHome({ batches: [READY_BATCH], pantryItems: [DUE_ITEM] });

    expect(screen.getByText('Pears')).toBeOnTheScreen();
    expect(screen.queryByText('Salsa')).toBeNull();
  });

  test('the reminder follows once the seal check is saved', async () => {
    await renderHome({ batches: [READY_BATCH], pantryItems: [DUE_ITEM] });
    await press('Check seals');
    await press('Mark the rest sealed');
    await press('Add 7 jars to pantry');
    await press('Back');

    expect(screen.getByText('Salsa')).toBeOnTheScreen();
  });

  test('with batches but nothing due, it invites the next batch', async () => {
    await renderHome({ batches: [{ ...READY_BATCH, sealState: 'checked' }] });

    expect(screen.getByText('Start your next batch')).toBeOnTheScreen();
  });

  test('an empty app invites the first batch and leads to the recipes', async () => {
    await renderHome();
    expect(screen.getByText('Start your first batch')).toBeOnTheScreen();

    await press('Choose a food');
    expect(getRouteName()).toBe('Recipes');
  });
});

describe('a session', () => {
  test('counts down', async () => {
    const { platform } = await renderHome({ session: buildRunningSession('process') });
    await advanceClock(platform, 7.5 * MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('17:30');
  });

  test('shows the pressure with the name of its gauge', async () => {
    await renderHome({ session: buildRunningSession('process') });

    expect(screen.getByText('Dial gauge: hold 11 psi')).toBeOnTheScreen();
  });

  test('shows no pressure while the canner vents', async () => {
    await renderHome({ session: buildRunningSession('vent') });

    expect(screen.getByText('Step 4 of 7 · Vent')).toBeOnTheScreen();
    expect(screen.queryByText(/psi/)).toBeNull();
  });

  test('shows "Time complete" after the end time', async () => {
    const { platform } = await renderHome({ session: buildRunningSession('process') });
    await advanceClock(platform, DAY_MS);

    expect(screen.getByText('Time complete')).toBeOnTheScreen();
  });

  test('shows that it cannot continue after a pause of two hours', async () => {
    const session = applyAction(buildRunningSession('process'), 'pauseTimer');
    const { platform } = await renderHome({ session });
    expect(screen.getByText('Paused')).toBeOnTheScreen();

    await advanceClock(platform, 2 * HOUR_MS);
    expect(screen.getByText('This session cannot continue')).toBeOnTheScreen();
  });
});

describe('a seal check', () => {
  test('counts down to "Seal check ready"', async () => {
    const { platform } = await renderHome({ batches: [buildPendingBatch(11.5)] });
    expect(screen.getByText('Seal check ready in 30 min')).toBeOnTheScreen();

    await advanceClock(platform, 30 * MINUTE_MS);
    expect(screen.getByText('Seal check ready')).toBeOnTheScreen();
  });

  test('within its deadline comes before an overdue one and a cooling one', async () => {
    const overdueBatch = buildPendingBatch(72, { id: 'overdue' });
    const coolingBatch = buildPendingBatch(2, { id: 'cooling' });
    await renderHome({ batches: [overdueBatch, READY_BATCH, coolingBatch] });

    expect(screen.getByText('Pears')).toBeOnTheScreen();
  });
});

describe('a reminder', () => {
  test('becomes due at 09:00, 30 days before the best-by date', async () => {
    const { platform } = await renderHome({ pantryItems: [{ ...DUE_ITEM, bestBy: '2027-09-14' }] });
    await advanceClock(platform, 23 * HOUR_MS - 1);
    expect(screen.queryByText('Salsa')).toBeNull();

    await advanceClock(platform, 1);
    expect(screen.getByText('Salsa')).toBeOnTheScreen();
  });

  test.each([{ reminderOn: false }, { jarsLeft: 0 }])('is not shown with %j', async (changes) => {
    await renderHome({ pantryItems: [{ ...DUE_ITEM, ...changes }] });

    expect(screen.getByText('Choose a food')).toBeOnTheScreen();
  });
});

describe("Home's links below the card", () => {
  afterEach(() => jest.restoreAllMocks());

  test('are hidden while the card loads', async () => {
    jest.spyOn(nextStepService, 'loadNextStep').mockReturnValue(new Promise(() => {}));
    await renderHome();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Recipes' })).toBeNull();
  });

  test('are shown when the card fails to load', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest
      .spyOn(nextStepService, 'loadNextStep')
      .mockRejectedValue(new Error('Injected read failure'));
    await renderHome();
    expect(screen.getByRole('button', { name: 'Recipes' })).toBeOnTheScreen();
  });
});
