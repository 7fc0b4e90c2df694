import { execSync } from 'node:child_process';

import { dependencies } from '../../package.json';

const output = execSync('npx expo config --type introspect --json', {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

test('Android cloud backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('every Android permission is removed, the network among them', () => {
  const permissions = manifest['uses-permission'].map(({ $ }) => $);
  expect(permissions.map((permission) => permission['android:name'])).toContain(
    'android.permission.INTERNET',
  );
  expect(permissions.filter((permission) => permission['tools:node'] !== 'remove')).toEqual([]);
});

test('iOS allows no arbitrary loads', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('iOS asks for no permission', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('the updates service is off', () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

test('no analytics or updates package is a dependency', () => {
  expect(
    Object.keys(dependencies).filter((name) =>
      /analytics|updates|insights|sentry|firebase/.test(name),
    ),
  ).toEqual([]);
});

test('the Android database has room for the largest backup', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '100',
  });
});
