import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import config from '../../app.config';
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
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(listed).toContainEqual({
    'android:name': expect.stringContaining('INSTALL_REFERRER'),
    'tools:node': 'remove',
  });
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
  expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
});

test('iOS starts as one scene, and opens the address to which Google returns', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UIApplicationSupportsMultipleScenes).toBe(false);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(manifest.$.package);
});

test('no link opens the app on Android', () => {
  expect(application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data)).toEqual([]);
});

const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');

test.each([
  [splash.image, splash.imageWidth, 192],
  [config.android.adaptiveIcon.foregroundImage, 108, 66],
])('%s, drawn %i dp wide, is whole in Android’s circle of %i dp', (file, drawn, circle) => {
  const { width, data } = PNG.sync.read(readFileSync(file));
  let reach = 0;
  for (let pixel = 0; pixel < width * width; pixel++) {
    const [across, down] = [pixel % width, Math.floor(pixel / width)];
    if (data[pixel * 4 + 3])
      reach = Math.max(reach, Math.hypot(across - width / 2, down - width / 2));
  }
  expect((2 * reach * drawn) / width).toBeLessThan(circle);
});
