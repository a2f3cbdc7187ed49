import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/platform';
import { press, runAndFlush, typeText } from '../../support/renderApp';
import { getStoredSession, renderSession, tickAllCheckboxes } from '../../support/renderSession';
import { APPLESAUCE_PINTS, buildSessionAtStep, GREEN_BEAN_QUARTS } from '../../support/sessions';

const getContinueButton = () => screen.getByRole('button', { name: 'Continue' });

describe('Choose jars', () => {
  test('requires a gauge for a pressure session', async () => {
    await renderSession(buildSessionAtStep('jars', { ...GREEN_BEAN_QUARTS, gauge: null }));
    expect(screen.getByText('Choose your gauge to continue.')).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();

    await press('Weighted gauge', 'radio');
    expect(getContinueButton()).toBeEnabled();
  });

  test('suggests jars of water for a single quart', async () => {
    await renderSession(buildSessionAtStep('jars', { ...GREEN_BEAN_QUARTS, jarCount: 2 }));
    await press(/^Decrease/);
    expect(screen.getByText(/jars of water/)).toBeOnTheScreen();
  });

  test('stores the last of several quick keystrokes in the altitude', async () => {
    const { platform } = await renderSession(buildSessionAtStep('jars'));
    await press(/Canning somewhere else today/);
    const input = screen.getByLabelText('Altitude');
    await runAndFlush(() => {
      ['5', '53', '530', '5300'].forEach((text) => fireEvent.changeText(input, text));
    });
    expect(await getStoredSession(platform)).toMatchObject({ altitudeFt: 5300, psi: 13 });
  });

  test('continues with the altitude on screen after its write failed', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { platform } = await renderSession(buildSessionAtStep('jars'));
    await press(/Canning somewhere else today/);
    platform.sqlite.setShouldFailWrites(true);
    await typeText('Altitude', '5300');
    platform.sqlite.setShouldFailWrites(false);
    await press('Continue');
    expect(await getStoredSession(platform)).toMatchObject({ stepIndex: 1, psi: 13 });
  });
});

describe('Equipment', () => {
  test('cannot be passed without the dial test', async () => {
    await renderSession(buildSessionAtStep('equipment'));
    await tickAllCheckboxes();
    expect(getContinueButton()).toBeEnabled();

    await press(/Dial gauge tested this year/, 'checkbox');
    expect(getContinueButton()).toBeDisabled();
  });

  test('has no dial test for a weighted gauge', async () => {
    await renderSession(
      buildSessionAtStep('equipment', { ...GREEN_BEAN_QUARTS, gauge: 'weighted' }),
    );
    expect(screen.getByText('Stovetop pressure canner')).toBeOnTheScreen();
    expect(screen.queryByText('Dial gauge tested this year')).toBeNull();
  });

  test('targets 14 psi at 5,300 ft when the dial reads 1 psi high', async () => {
    await renderSession(
      buildSessionAtStep('equipment', { ...GREEN_BEAN_QUARTS, altitudeFt: 5300 }),
    );
    await press(/high/i, 'radio');
    expect(screen.getByLabelText('Dial gauge: 14 psi')).toBeOnTheScreen();
  });

  test('refuses a corrected target above 15 psi', async () => {
    await renderSession(
      buildSessionAtStep('equipment', { ...GREEN_BEAN_QUARTS, altitudeFt: 9000 }),
    );
    await tickAllCheckboxes();
    await press(/high/i, 'radio');
    expect(screen.getByText(/Replace the gauge/)).toBeOnTheScreen();
    expect(getContinueButton()).toBeDisabled();
  });

  test('sterilizes jam jars for 15 minutes at 5,300 ft', async () => {
    const answers = { recipeId: 'strawberry-jam', jarSize: 'halfPint', altitudeFt: 5300 };
    await renderSession(buildSessionAtStep('equipment', answers));
    expect(screen.getByText(/Boil the empty jars under water for 15 min\./)).toBeOnTheScreen();
  });

  test('stops the test alarm on leaving the step', async () => {
    const { platform } = await renderSession(buildSessionAtStep('equipment'));
    await press('Test the alarm');
    expect(platform.alarm.isPlaying()).toBe(true);

    await press('Previous step');
    expect(platform.alarm.isPlaying()).toBe(false);
  });

  test.each(['Allow notifications', 'Continue'])('requests notifications on %s', async (name) => {
    const platform = createFakePlatform();
    platform.notifier.setPermissionStatus('undetermined');
    await renderSession(buildSessionAtStep('equipment'), { platform });
    await tickAllCheckboxes();
    await press(name);
    expect(await platform.notifier.getPermissionStatus()).toBe('granted');
  });
});

describe('Fill', () => {
  test('cannot be passed for tomato juice in quarts until the acid is ticked', async () => {
    await renderSession(buildSessionAtStep('fill', { recipeId: 'tomato-juice', jarSize: 'quart' }));
    const acidName = /2 tbsp .*bottled lemon juice.* ½ tsp .*citric acid/;
    await tickAllCheckboxes();
    await press(acidName, 'checkbox');
    expect(getContinueButton()).toBeDisabled();

    await press(acidName, 'checkbox');
    expect(getContinueButton()).toBeEnabled();
  });

  test('gives the acid for smaller jars in a load of tomato quarts', async () => {
    await renderSession(buildSessionAtStep('fill', { recipeId: 'tomato-juice', jarSize: 'quart' }));
    expect(screen.getByText(/^Any smaller jar.* 1 tbsp .* ¼ tsp /)).toBeOnTheScreen();
  });

  test('preheats the water bath to 180 °F for a hot pack', async () => {
    await renderSession(buildSessionAtStep('fill', APPLESAUCE_PINTS));
    expect(screen.getByText(/heat to 180 °F/)).toBeOnTheScreen();
  });

  test("shows the recipe's headspace", async () => {
    await renderSession(buildSessionAtStep('fill'));
    expect(screen.getByText('Every jar has 1 in of headspace')).toBeOnTheScreen();
  });
});
