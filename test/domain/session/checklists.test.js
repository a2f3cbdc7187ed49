import { recipes } from '../../../src/content';
import { getJarSizes } from '../../../src/domain/processSchedule';
import { getCheckIds, getFillChecks } from '../../../src/domain/session/checklists';
import { applyAction, buildSessionAtStep, tickAllChecks } from '../../support/sessions';

/** Returns `{ recipe, session }` on `stepId` for every tested pack and jar size. */
function buildAllSessions(stepId) {
  return recipes.flatMap((recipe) =>
    recipe.packs.flatMap((pack) =>
      getJarSizes(recipe, pack).map((jarSize) => ({
        recipe,
        session: buildSessionAtStep(stepId, { recipeId: recipe.id, pack, jarSize }),
      })),
    ),
  );
}

test.each(['equipment', 'fill'])('any one unticked item blocks the %s step', (stepId) => {
  for (const { recipe, session } of buildAllSessions(stepId)) {
    for (const checkId of getCheckIds(session, recipe)) {
      const action = { type: 'setCheck', checkId, isChecked: false };
      const unticked = applyAction(tickAllChecks(session), action);
      expect(applyAction(unticked, 'goForward')).toBe(unticked);
    }
  }
});

test('every process under 10 minutes requires sterilized jars', () => {
  const cases = buildAllSessions('equipment').filter(({ session }) => session.processMinutes < 10);
  expect(cases).not.toHaveLength(0);
  for (const { recipe, session } of cases) {
    expect(getCheckIds(session, recipe)).toContain('sterilizedJars');
  }
});

test('every jar of plain tomatoes has one acid check, for its own size', () => {
  const recipeIds = ['tomatoes-crushed', 'tomatoes-whole-in-water', 'tomato-sauce', 'tomato-juice'];
  const cases = buildAllSessions('fill').filter(({ recipe }) => recipeIds.includes(recipe.id));
  expect(cases).toHaveLength(10);
  for (const { recipe, session } of cases) {
    const amountsTbsp = getFillChecks(session, recipe).flatMap(
      (check) => check.values?.lemonJuice?.amount ?? [],
    );
    expect(amountsTbsp).toEqual([session.jarSize === 'quart' ? 2 : 1]);
  }
});
