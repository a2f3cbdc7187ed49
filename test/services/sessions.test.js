import {
  abandonSession,
  applySessionAction,
  finishSession,
  loadActiveSession,
  startSession,
} from '../../src/services/sessions';
import { getBatch, insertBatch } from '../../src/storage/batchRepository';
import { listJarSeals } from '../../src/storage/jarSealRepository';
import { insertSession } from '../../src/storage/sessionRepository';
import { getSettings } from '../../src/storage/settingsRepository';
import { INITIAL_NOW_MS } from '../fakes/clock';
import { createOnboardedContext } from '../support/createServiceContext';
import { buildBatch, buildSettings } from '../support/records';
import { buildSessionAtStep, GREEN_BEAN_QUARTS, tickAllChecks } from '../support/sessions';

const sessionId = 'session-1';
const RESULT = { sessionId, name: 'Green beans', jarCount: 6, lot: ' A1 ' };

async function createSeededContext({ settings, session } = {}) {
  const context = await createOnboardedContext(settings);
  if (session) await context.database.write((connection) => insertSession(connection, session));
  return context;
}

function goForward(context, stepId) {
  return applySessionAction(context, { sessionId, action: { type: 'goForward', stepId } });
}

describe('startSession', () => {
  test('copies the altitude and gauge from Settings', async () => {
    const context = await createSeededContext({ settings: { altitudeFt: 2500, gauge: 'dial' } });
    const choices = { pack: 'raw', jarSize: 'quart' };
    await startSession(context, { recipeId: 'green-beans', choices });
    expect(await loadActiveSession(context)).toMatchObject({ processMinutes: 25, psi: 12 });
  });

  test('creates one session when it is called twice', async () => {
    const context = await createSeededContext();
    const start = () => startSession(context, { recipeId: 'applesauce' });
    const [first, second] = await Promise.all([start(), start()]);
    expect(second.id).toBe(first.id);
  });

  test('replaces the session named by replacedSessionId', async () => {
    const context = await createSeededContext({ session: buildSessionAtStep('fill') });
    await startSession(context, { recipeId: 'applesauce', replacedSessionId: sessionId });
    expect(await loadActiveSession(context)).toMatchObject({ recipeId: 'applesauce' });
  });
});

describe('applySessionAction', () => {
  test('passes one step when an action is repeated', async () => {
    const session = { ...buildSessionAtStep('fill'), stepIndex: 0 };
    const context = await createSeededContext({ session });
    await Promise.all([goForward(context, 'jars'), goForward(context, 'jars')]);
    expect(await loadActiveSession(context)).toMatchObject({ stepIndex: 1 });
  });

  test('leaves the session unchanged when the write fails', async () => {
    const session = buildSessionAtStep('jars');
    const context = await createSeededContext({ session });
    context.platform.sqlite.setShouldFailWrites(true);
    await expect(goForward(context, 'jars')).rejects.toThrow();
    expect(await loadActiveSession(context)).toEqual(session);
  });

  test('remembers a first gauge, but not the altitude', async () => {
    const session = buildSessionAtStep('jars', { ...GREEN_BEAN_QUARTS, altitudeFt: 5300 });
    const context = await createSeededContext({ session });
    await goForward(context, 'jars');
    expect(await context.database.read(getSettings)).toEqual(buildSettings({ gauge: 'dial' }));
  });

  test('keeps a gauge that Settings already has', async () => {
    const settings = { gauge: 'weighted' };
    const context = await createSeededContext({ settings, session: buildSessionAtStep('jars') });
    await goForward(context, 'jars');
    expect(await context.database.read(getSettings)).toMatchObject(settings);
  });

  test.each([
    [0, 1, 1],
    [1, 2, 2],
    [2, 0, 2],
  ])('with a stored dial error of %i and %i given, stores %i', async (stored, given, expected) => {
    const session = buildSessionAtStep('equipment', { ...GREEN_BEAN_QUARTS, dialErrorPsi: given });
    const settings = { dialErrorPsi: stored };
    const context = await createSeededContext({ settings, session: tickAllChecks(session) });
    await goForward(context, 'equipment');
    expect(await context.database.read(getSettings)).toMatchObject({ dialErrorPsi: expected });
  });

  test("proposes the day's next lot on reaching the finish step", async () => {
    const context = await createSeededContext({ session: buildSessionAtStep('cool') });
    const batch = buildBatch({ date: '2027-08-14', lot: '270814-1' });
    await context.database.write((connection) => insertBatch(connection, batch));
    context.platform.clock.advance(10 * 60_000);
    await goForward(context, 'cool');
    expect(await loadActiveSession(context)).toMatchObject({ lot: '270814-2' });
  });
});

describe('finishSession', () => {
  test("records the session's process in the batch", async () => {
    const context = await createSeededContext({ session: buildSessionAtStep('finish') });
    const batchId = await finishSession(context, RESULT);
    expect(await context.database.read((connection) => getBatch(connection, batchId))).toEqual(
      buildBatch({
        id: batchId,
        sessionId,
        name: 'Green beans',
        date: '2027-08-14',
        jarSize: 'quart',
        jarCount: 6,
        processMinutes: 25,
        processEndedAt: INITIAL_NOW_MS,
        finishedAt: INITIAL_NOW_MS,
        lot: 'A1',
      }),
    );
  });

  test('creates one unmarked seal per jar', async () => {
    const context = await createSeededContext({ session: buildSessionAtStep('finish') });
    const batchId = await finishSession(context, RESULT);
    const seals = await context.database.read((connection) => listJarSeals(connection, batchId));
    expect(seals.map((seal) => seal.sealed)).toEqual(Array(6).fill(null));
  });

  test('creates one batch when it is called twice', async () => {
    const context = await createSeededContext({ session: buildSessionAtStep('finish') });
    const finish = () => finishSession(context, RESULT);
    const [firstId, secondId] = await Promise.all([finish(), finish()]);
    expect(secondId).toBe(firstId);
  });

  test('rejects a session whose process is not confirmed', async () => {
    const context = await createSeededContext({ session: buildSessionAtStep('process') });
    await expect(finishSession(context, RESULT)).rejects.toThrow('on step process');
  });
});

test('abandonSession leaves no active session', async () => {
  const context = await createSeededContext({ session: buildSessionAtStep('process') });
  await abandonSession(context, { sessionId });
  expect(await loadActiveSession(context)).toBeNull();
});

test('abandonSession remembers a dial that must be replaced', async () => {
  const session = buildSessionAtStep('equipment', { ...GREEN_BEAN_QUARTS, dialErrorPsi: 3 });
  const context = await createSeededContext({ session });
  await abandonSession(context, { sessionId });
  expect(await context.database.read(getSettings)).toMatchObject({ dialErrorPsi: 3 });
});

describe('a stored session whose recipe is not bundled', () => {
  const session = { ...buildSessionAtStep('fill'), recipeId: 'unknown-recipe' };

  test('is not loaded', async () => {
    expect(await loadActiveSession(await createSeededContext({ session }))).toBeNull();
  });

  test('does not block a new session', async () => {
    const context = await createSeededContext({ session });
    await startSession(context, { recipeId: 'applesauce' });
    expect(await loadActiveSession(context)).toMatchObject({ recipeId: 'applesauce' });
  });
});
