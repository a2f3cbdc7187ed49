import { recipes } from '../../../src/content';
import { getStepId, getStepIds, getStepPosition } from '../../../src/domain/session/steps';
import {
  APPLESAUCE_PINTS,
  applyAction,
  buildRunningSession,
  buildSessionAtStep,
  GREEN_BEAN_QUARTS,
  tickAllChecks,
} from '../../support/sessions';

const applyChoice = (session, choices) => applyAction(session, { type: 'choose', choices });

test('preselects neither a jar size nor one of two packs', () => {
  expect(buildSessionAtStep('jars', { recipeId: 'green-beans' })).toMatchObject({
    pack: null,
    jarSize: null,
    processMinutes: null,
  });
});

test('uses the pressure method for every low-acid recipe', () => {
  const methods = recipes
    .filter((recipe) => recipe.lowAcid)
    .map((recipe) => buildSessionAtStep('jars', { recipeId: recipe.id }).method);
  expect(new Set(methods)).toEqual(new Set(['pressure']));
});

test('drops a jar size that has no tested time', () => {
  const session = buildSessionAtStep('jars', { recipeId: 'strawberry-jam', jarSize: 'quart' });
  expect(session).toMatchObject({ jarSize: null, processMinutes: null });
});

test('looks up the schedule again when the altitude changes', () => {
  const session = applyChoice(buildSessionAtStep('jars'), { altitudeFt: 2500 });
  expect(session).toMatchObject({ processMinutes: 25, psi: 12 });
});

test.each([0, 31, 2.5])('rejects a jarCount of %s', (jarCount) => {
  expect(() => applyChoice(buildSessionAtStep('jars'), { jarCount })).toThrow(RangeError);
});

test.each([{ jarSize: null }, { pack: null }, { gauge: null }, { altitudeFt: 11_000 }])(
  'stays on the jars step with %j',
  (answers) => {
    const session = buildSessionAtStep('jars', { ...GREEN_BEAN_QUARTS, ...answers });
    expect(applyAction(session, 'goForward')).toBe(session);
  },
);

test('targets 14 psi at 5,300 ft for a dial that reads 1 psi high', () => {
  const session = buildSessionAtStep('equipment', { ...GREEN_BEAN_QUARTS, altitudeFt: 5300 });
  expect(applyChoice(session, { dialErrorPsi: 1 }).psi).toBe(14);
});

test('stays on the equipment step with a dial that must be replaced', () => {
  const session = buildSessionAtStep('equipment', { ...GREEN_BEAN_QUARTS, dialErrorPsi: 3 });
  expect(getStepId(applyAction(tickAllChecks(session), 'goForward'))).toBe('equipment');
});

test('clears the checklist when the jar size changes', () => {
  const session = tickAllChecks(buildSessionAtStep('equipment'));
  expect(applyChoice(session, { jarSize: 'pint' }).checklist).toEqual({});
});

test('keeps the checklist when the jar count changes', () => {
  const session = tickAllChecks(buildSessionAtStep('equipment'));
  expect(applyChoice(session, { jarCount: 3 }).checklist).toEqual(session.checklist);
});

test('ignores a choice after the equipment step', () => {
  const session = buildRunningSession('process');
  expect(applyChoice(session, { jarSize: 'pint' })).toBe(session);
});

test('leaves the vent step out of a water bath', () => {
  expect(getStepIds(buildSessionAtStep('jars', APPLESAUCE_PINTS))).not.toContain('vent');
});

test('numbers the process step of a water bath 4 of 6', () => {
  const session = buildSessionAtStep('process', APPLESAUCE_PINTS);
  expect(getStepPosition(session)).toEqual({ stepNumber: 4, stepCount: 6 });
});
