import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import appConfig from '../../app.config';
import easConfig from '../../eas.json';
import { LANGUAGES } from '../../src/i18n/languages';

/** Returns the native files that the config plugins generate for an EAS build profile. */
function introspectProfile(profileName) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_VARIANT: '',
        ...easConfig.build[profileName].env,
      },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

function listPermissions({ android }, { isBlocked }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

let production;

beforeAll(() => {
  production = introspectProfile('production');
});

describe('Android production build', () => {
  test('removes INTERNET, also from library manifests', () => {
    expect(listPermissions(production, { isBlocked: true })).toContain('INTERNET');
  });

  test('requests only the permissions that features use', () => {
    expect(listPermissions(production, { isBlocked: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('turns cloud backup off', () => {
    const [application] = production.android.manifest.manifest.application;
    expect(application.$['android:allowBackup']).toBe('false');
  });
});

describe('iOS production build', () => {
  test('has the time-sensitive entitlement and no push entitlement', () => {
    expect(production.ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test.each([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has its own text for %s', (key) => {
    expect(production.ios.infoPlist[key]).toMatch(/^Jarful /);
  });

  test.each([
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'UIBackgroundModes',
  ])('does not declare %s', (key) => {
    expect(production.ios.infoPlist).not.toHaveProperty(key);
  });

  test('declares every language of the app', () => {
    const expectedTags = LANGUAGES.map(({ tag }) => tag);
    expect(new Set(production.ios.infoPlist.CFBundleLocalizations)).toEqual(new Set(expectedTags));
  });

  test.each(LANGUAGES)('has every permission prompt in $tag', ({ tag }) => {
    const promptKeys = Object.keys(production.ios.infoPlist).filter((key) =>
      production.ios.infoPlist[key].startsWith?.('Jarful '),
    );
    expect(Object.keys(appConfig.locales[tag].ios).sort()).toEqual(promptKeys.sort());
  });

  // Expo writes each prompt into InfoPlist.strings without escaping it.
  test('has no quotation mark or backslash in a permission prompt', () => {
    const prompts = Object.values(appConfig.locales).flatMap(({ ios }) => Object.values(ios));
    expect(prompts.filter((prompt) => /["\\]/.test(prompt))).toEqual([]);
  });

  test('follows the system theme', () => {
    expect(production.ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

test('the development build keeps INTERNET to reach Metro', () => {
  const development = introspectProfile('development');
  expect(listPermissions(development, { isBlocked: false })).toContain('INTERNET');
});

test.each(JSON.stringify(appConfig).match(/\.\/assets\/[^"]+/g))('%s exists', (assetPath) => {
  expect(existsSync(assetPath)).toBe(true);
});
