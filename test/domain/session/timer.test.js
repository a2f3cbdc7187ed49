import {
  ALARM_TIMEOUT_MS,
  getRemainingSec,
  getTimerMinutes,
  getTimerPhase,
  isAlarmDue,
} from '../../../src/domain/session/timer';
import { INITIAL_NOW_MS } from '../../fakes/clock';
import {
  APPLESAUCE_PINTS,
  applyAction,
  buildRunningSession,
  buildSessionAtStep,
  GREEN_BEAN_QUARTS,
  MINUTE_MS,
} from '../../support/sessions';

const runningSession = buildRunningSession('process');
const endsAt = INITIAL_NOW_MS + 25 * MINUTE_MS;

test.each([
  ['fill', null, GREEN_BEAN_QUARTS],
  ['vent', 10, GREEN_BEAN_QUARTS],
  ['process', 25, GREEN_BEAN_QUARTS],
  ['cool', 10, GREEN_BEAN_QUARTS],
  ['process', 15, APPLESAUCE_PINTS],
  ['cool', 5, APPLESAUCE_PINTS],
])('times the %s step for %s minutes with %j', (stepId, expectedMinutes, answers) => {
  expect(getTimerMinutes(buildSessionAtStep(stepId, answers))).toBe(expectedMinutes);
});

test('is running until the last millisecond', () => {
  expect(getTimerPhase(runningSession, endsAt - 1)).toBe('running');
  expect(getTimerPhase(runningSession, endsAt)).toBe('complete');
});

test('rounds the remaining time up', () => {
  expect(getRemainingSec(runningSession, endsAt - 1)).toBe(1);
});

test('has 0 seconds remaining after the end time', () => {
  expect(getRemainingSec(runningSession, endsAt + MINUTE_MS)).toBe(0);
});

describe('isAlarmDue', () => {
  test('becomes true at the end time', () => {
    expect(isAlarmDue(runningSession, endsAt - 1)).toBe(false);
    expect(isAlarmDue(runningSession, endsAt)).toBe(true);
  });

  test('is false once the alarm is dismissed', () => {
    const session = applyAction(runningSession, 'dismissAlarm', 25 * MINUTE_MS);
    expect(isAlarmDue(session, endsAt)).toBe(false);
  });

  test('is false after the alarm timeout', () => {
    expect(isAlarmDue(runningSession, endsAt + ALARM_TIMEOUT_MS)).toBe(false);
  });
});
