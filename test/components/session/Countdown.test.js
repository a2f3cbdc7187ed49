import AppText from '../../../src/components/AppText';
import { advanceClock } from '../../support/renderApp';
import { renderSession } from '../../support/renderSession';
import { buildRunningSession } from '../../support/sessions';

jest.mock('../../../src/components/AppText', () =>
  jest.fn(jest.requireActual('../../../src/components/AppText').default),
);

test('a clock tick re-renders no text but the countdown', async () => {
  const { platform } = await renderSession(buildRunningSession('process'));
  AppText.mockClear();
  await advanceClock(platform, 1000);
  const renderedTexts = AppText.mock.calls.map(([props]) => props.children);
  expect(new Set(renderedTexts)).toEqual(new Set(['24:59']));
});
