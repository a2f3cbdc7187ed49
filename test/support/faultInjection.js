import { createFakePlatform } from '../fakes/platform';

const FILE_METHODS = [
  'readBytes',
  'readText',
  'writeBytes',
  'writeText',
  'writeBase64',
  'copyFile',
  'moveFile',
  'deleteFile',
  'listFileNames',
  'getFileSize',
];
const CONNECTION_METHODS = ['execAsync', 'runAsync', 'getFirstAsync', 'getAllAsync', 'closeAsync'];
const CONNECTION_FACTORIES = ['openDatabase', 'deserializeDatabase'];

/**
 * Creates a fake platform whose file, image and database operations can be made to fail.
 * `runWithFault({ operationIndex, isCrash }, task)` fails one operation of `task`. A crash also
 * fails every later operation, so that no error handler has an effect, as when the process is killed.
 */
export function createFaultyPlatform() {
  const platform = createFakePlatform();
  let fault = null;
  let operationCount = 0;

  function shouldFail() {
    if (!fault) return false;
    const index = operationCount++;
    return fault.isCrash ? index >= fault.operationIndex : index === fault.operationIndex;
  }

  function instrumentMethods(target, methodNames, instrumentResult = (result) => result) {
    for (const methodName of methodNames) {
      const method = target[methodName];
      target[methodName] = async (...args) => {
        // After a crash, SQLite itself rolls an open transaction back from its journal.
        if (args[0] !== 'ROLLBACK' && shouldFail()) {
          throw new Error(`Injected failure in ${methodName}`);
        }
        return instrumentResult(await method(...args));
      };
    }
    return target;
  }

  instrumentMethods(platform.files, FILE_METHODS);
  instrumentMethods(platform.imageEncoder, ['encodeJpeg']);
  instrumentMethods(platform.sqlite, ['copyDatabase', 'renameDatabase']);
  instrumentMethods(platform.sqlite, CONNECTION_FACTORIES, (connection) =>
    instrumentMethods(connection, CONNECTION_METHODS),
  );

  async function runWithFault(nextFault, task) {
    fault = nextFault;
    operationCount = 0;
    const [{ status }] = await Promise.allSettled([task()]);
    fault = null;
    return {
      hasSucceeded: status === 'fulfilled',
      wasFaultReached: operationCount > nextFault.operationIndex,
    };
  }

  return { platform, runWithFault };
}

/** Calls `runTrial(operationIndex)` for 0, 1, 2 and so on, until a trial ends before its fault. */
export async function runTrialForEachOperation(runTrial) {
  let operationIndex = 0;
  while ((await runTrial(operationIndex)).wasFaultReached) operationIndex += 1;
  return { operationCount: operationIndex };
}
