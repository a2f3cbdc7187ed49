import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { INITIAL_NOW_MS } from '../fakes/clock';

/** Settings after onboarding, at 500 ft with no gauge chosen. */
export function buildSettings(overrides) {
  return {
    ...DEFAULT_SETTINGS,
    altitudeFt: 500,
    disclaimerAcceptedAt: INITIAL_NOW_MS,
    ...overrides,
  };
}

/** An active session on its first step. */
export function buildSession(overrides) {
  return {
    id: 'session-1',
    recipeId: 'green-beans',
    pack: 'raw',
    jarSize: 'pint',
    jarCount: 7,
    altitudeFt: 500,
    gauge: 'dial',
    dialErrorPsi: 0,
    method: 'pressure',
    processMinutes: 20,
    psi: 11,
    stepIndex: 0,
    checklist: {},
    state: 'active',
    timerStartedAt: null,
    timerEndsAt: null,
    timerPausedRemainingSec: null,
    idleSince: null,
    alarmDismissedAt: null,
    notificationId: null,
    processEndedAt: null,
    lot: null,
    restartCount: 0,
    startedAt: INITIAL_NOW_MS,
    ...overrides,
  };
}

/** Seven pints finished 16 hours before the fake clock's start, ready for their seal check. */
export function buildBatch(overrides) {
  return {
    id: 'batch-1',
    sessionId: null,
    recipeId: 'green-beans',
    name: 'Green Beans',
    date: '2027-08-13',
    pack: 'raw',
    jarSize: 'pint',
    jarCount: 7,
    altitudeFt: 500,
    gauge: 'dial',
    method: 'pressure',
    processMinutes: 20,
    psi: 11,
    restartCount: 0,
    sealState: 'pending',
    processEndedAt: new Date(2027, 7, 13, 17, 0).getTime(),
    finishedAt: new Date(2027, 7, 13, 18, 0).getTime(),
    origin: 'local',
    lot: '270813-1',
    notes: '',
    ...overrides,
  };
}

/** A pantry item without a batch. Pass `batchId` to link it to a stored batch. */
export function buildPantryItem(overrides) {
  return {
    id: 'pantry-item-1',
    batchId: null,
    recipeId: 'green-beans',
    name: 'Green Beans',
    jarSize: 'pint',
    jarsLeft: 7,
    location: 'Cellar',
    bestBy: '2028-08-13',
    reminderOn: true,
    reminderNotificationId: null,
    ...overrides,
  };
}
