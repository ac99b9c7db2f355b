import { palettes } from '@project-documentation/design-tokens';
import { APP_SCHEME } from '@project-documentation/domain';
import { execFileSync } from 'node:child_process';
import { beforeAll, describe, expect, it } from 'vitest';
import { PUSH_CHANNEL_ID, WIDGET_NAME } from '../src/adapters/native/native-names';

let config;
let infoPlist;
let manifest;

function runJsonCommand(command) {
  const options = {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  };
  return JSON.parse(execFileSync('npx', [...command.split(' '), '--json'], options));
}

// Runs every config plugin, and returns the native files that a build would get.
beforeAll(() => {
  config = runJsonCommand('expo config --type introspect');
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
}, 120_000);

const getName = (element) => element.$['android:name'].split('.').at(-1);

describe('Info.plist', () => {
  const listUsageKeys = (values) =>
    Object.keys(values)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

  it('explains only the permissions that the app uses, each also in German', () => {
    const expectedKeys = ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'Microphone', 'PhotoLibrary'].map(
      (name) => `NS${name}UsageDescription`,
    );

    expect(listUsageKeys(infoPlist)).toEqual(expectedKeys);
    expect(listUsageKeys(config.locales.de.ios)).toEqual(expectedKeys);
  });

  it('has background fetch as its only background mode', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });
});

describe('AndroidManifest.xml', () => {
  it('adds only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter((element) => element.$['tools:node'] !== 'remove');

    expect(permissions.map(getName).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('has the upload service as its only foreground service', () => {
    const services = manifest.application[0].service.filter((element) => element.$['android:foregroundServiceType']);

    expect(services.map((element) => [getName(element), element.$['android:foregroundServiceType']])).toEqual([
      ['RNBackgroundActionsTask', 'dataSync'],
    ]);
  });

  it('keeps project files out of cloud backups', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'tools:replace': 'android:allowBackup',
    });
  });

  it('shows pushes in the channel that the app creates', () => {
    const entry = manifest.application[0]['meta-data'].find(
      (item) => getName(item) === 'default_notification_channel_id',
    );

    expect(entry.$['android:value']).toBe(PUSH_CHANNEL_ID);
  });
});

// Through Glance, expo-widgets adds work-runtime-ktx 2.7, whose classes the other library's work-runtime 2.8 repeats.
it('links only one widget library on Android, because Gradle refuses their duplicate classes', () => {
  const { modules } = runJsonCommand('expo-modules-autolinking resolve --platform android');
  const packageNames = modules.map(({ packageName }) => packageName);

  expect(packageNames).toContain('expo-camera');
  expect(packageNames).not.toContain('expo-widgets');
});

it("repeats the app's scheme, colour and widget name correctly", () => {
  expect(config).toMatchObject({
    scheme: APP_SCHEME,
    android: { adaptiveIcon: { backgroundColor: palettes.light.primary } },
  });
  expect(manifest.application[0].receiver.map(getName)).toContain(WIDGET_NAME);
});
