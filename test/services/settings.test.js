import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { loadSettings, saveSettingsChanges } from '../../src/services/settings';
import { createServiceContext } from '../support/createServiceContext';

let serviceContext;

beforeEach(async () => {
  serviceContext = await createServiceContext();
});

test('loads null before onboarding', async () => {
  expect(await loadSettings(serviceContext)).toBeNull();
});

test('merges the first changes over the defaults', async () => {
  const settings = await saveSettingsChanges(serviceContext, { altitudeFt: 2500 });
  expect(settings).toEqual({ ...DEFAULT_SETTINGS, altitudeFt: 2500 });
});

test('refuses a first save without an altitude', async () => {
  await expect(saveSettingsChanges(serviceContext, { unit: 'm' })).rejects.toThrow('altitudeFt');
});

test('keeps both of two concurrent changes', async () => {
  await saveSettingsChanges(serviceContext, { altitudeFt: 2500 });
  await Promise.all([
    saveSettingsChanges(serviceContext, { theme: 'dark' }),
    saveSettingsChanges(serviceContext, { gauge: 'dial' }),
  ]);
  expect(await loadSettings(serviceContext)).toMatchObject({ theme: 'dark', gauge: 'dial' });
});
