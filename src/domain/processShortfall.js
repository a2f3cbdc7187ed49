import { getMethod, getProcessSchedule } from './processSchedule';

/**
 * Compares the process recorded in `batch` with the table of `recipe`, which may be undefined.
 * Returns null if it meets the table or none is recorded. Otherwise returns `{ reason }`:
 * 'method', 'untested', or 'minutes' or 'psi' with the table's `schedule`.
 */
export function findProcessShortfall(batch, recipe) {
  const { method, pack, jarSize, altitudeFt, gauge } = batch;
  if (method === null) return null;
  if (!recipe) return { reason: 'untested' };
  if (method !== getMethod(recipe)) {
    return { reason: method === 'waterBath' ? 'method' : 'untested' };
  }

  const schedule = getProcessSchedule({ recipe, pack, jarSize, altitudeFt, gauge });
  if (schedule.errorCode) return { reason: 'untested' };
  if (batch.processMinutes < schedule.processMinutes) return { reason: 'minutes', schedule };
  if (method === 'pressure' && batch.psi < schedule.psi) return { reason: 'psi', schedule };
  return null;
}
