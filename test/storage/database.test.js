import { getBatch, insertBatch } from '../../src/storage/batchRepository';
import { createServiceContext } from '../support/createServiceContext';
import { buildBatch } from '../support/records';

let database;
let platform;

const readBatch = (batchId) => database.read((connection) => getBatch(connection, batchId));
const writeBatch = (id) =>
  database.write((connection) => insertBatch(connection, buildBatch({ id })));

function writeBatchAndFail(id) {
  return database.write(async (connection) => {
    await insertBatch(connection, buildBatch({ id }));
    throw new Error('Task failed');
  });
}

beforeEach(async () => {
  ({ database, platform } = await createServiceContext());
});

afterEach(() => jest.restoreAllMocks());

test('resolves a write with the result of its task', async () => {
  expect(await database.write(async () => 42)).toBe(42);
});

test('keeps a committed write after reopening', async () => {
  await writeBatch('a');
  await database.close();
  ({ database } = await createServiceContext({ platform }));
  expect(await readBatch('a')).toMatchObject(buildBatch({ id: 'a' }));
});

test('rolls back every statement of a failed write', async () => {
  await expect(writeBatchAndFail('a')).rejects.toThrow('Task failed');
  expect(await readBatch('a')).toBeNull();
});

test('keeps a write that was queued behind a failing one', async () => {
  await Promise.allSettled([writeBatchAndFail('a'), writeBatch('b')]);
  expect(await readBatch('b')).not.toBeNull();
});

test('hides uncommitted rows from a concurrent read', async () => {
  const [, read] = await Promise.allSettled([writeBatchAndFail('a'), readBatch('a')]);
  expect(read.value).toBeNull();
});

describe('subscribeToWrites', () => {
  test('notifies once after a commit', async () => {
    const listener = jest.fn();
    database.subscribeToWrites(listener);
    await writeBatch('a');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not notify after a read or a rollback', async () => {
    const listener = jest.fn();
    database.subscribeToWrites(listener);
    await Promise.allSettled([readBatch('a'), writeBatchAndFail('a')]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('stops notifying after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = database.subscribeToWrites(listener);
    unsubscribe();
    await writeBatch('a');
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not fail a committed write when a listener throws', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    database.subscribeToWrites(() => {
      throw new Error('Listener failed');
    });
    await expect(writeBatch('a')).resolves.toBeUndefined();
  });
});
