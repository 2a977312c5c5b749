import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

// Introspection runs every config plugin on a stock project, and needs no platform SDK.
const { android, ios } = JSON.parse(
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
    },
  ),
)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('Android is asked for no microphone, camera, location or storage, by the app or its libraries', () => {
  const listed = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set(
    Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((file) => readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? []),
  );
  for (const { 'android:name': name, 'tools:node': merge } of listed) {
    if (merge === 'remove') asked.delete(name);
    else asked.add(name);
  }
  expect([...asked].map((name) => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('iOS is asked for no permission, and nothing runs in the background', () => {
  expect(Object.keys(ios.infoPlist).join()).not.toMatch(/UsageDescription|UIBackgroundModes/);
});

test('a release allows no cleartext traffic to the internet', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  // Android refuses it unless the manifest opts in by one of these.
  expect(Object.keys(application.$).join()).not.toMatch(
    /usesCleartextTraffic|networkSecurityConfig/,
  );
});

test('Android’s storage cap is raised, and its backups leave the profiles out', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
  expect(application.$['android:allowBackup']).toBe('false');
});

test('both phones open the address to which Google returns', () => {
  const schemes = application.activity[0]['intent-filter'].flatMap(({ data = [] }) =>
    data.map(({ $ }) => $['android:scheme']),
  );
  expect(schemes).toContain(manifest.$.package);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(manifest.$.package);
});
